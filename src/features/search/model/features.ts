import type { TFunction } from 'i18next';
import {
  DESTINATION_IDS,
  destinations,
  type DestinationId,
} from '@/shared/navigation/destinations';
import { campusLifeDestinations } from '@/shared/navigation/destinations/campusLife';
import { foldersDestinations } from '@/shared/navigation/destinations/folders';
import { libraryDestinations } from '@/shared/navigation/destinations/library';
import { placesDestinations } from '@/shared/navigation/destinations/places';
import { planningDestinations } from '@/shared/navigation/destinations/planning';
import { recordsDestinations } from '@/shared/navigation/destinations/records';
import { reviewDestinations } from '@/shared/navigation/destinations/review';
import { studyDestinations } from '@/shared/navigation/destinations/study';
import { timetableDestinations } from '@/shared/navigation/destinations/timetable';
import type { SearchFields } from '@/shared/search';

/** The destinations that open without parameters. */
export const FEATURE_IDS = DESTINATION_IDS.filter(id => destinations[id].keywords !== undefined);

export const FEATURE_CATEGORIES = [
  'classes',
  'study',
  'records',
  'library',
  'places',
  'campusLife',
  'app',
] as const;
export type FeatureCategory = (typeof FEATURE_CATEGORIES)[number];

const IDS_BY_CATEGORY: Partial<Record<FeatureCategory, string[]>> = {
  classes: Object.keys({ ...timetableDestinations, ...planningDestinations }),
  study: Object.keys({ ...studyDestinations, ...foldersDestinations }),
  records: Object.keys({ ...recordsDestinations, ...reviewDestinations }),
  library: Object.keys(libraryDestinations),
  places: ['campus', 'transit', 'weather', ...Object.keys(placesDestinations)],
  campusLife: Object.keys(campusLifeDestinations),
};

function getCategory(id: DestinationId): FeatureCategory {
  return FEATURE_CATEGORIES.find(category => IDS_BY_CATEGORY[category]?.includes(id)) ?? 'app';
}

export function listCategoryFeatures(category: FeatureCategory): DestinationId[] {
  return FEATURE_IDS.filter(id => getCategory(id) === category);
}

export function getFeatureFields(id: DestinationId, t: TFunction): SearchFields {
  const { titleKey, keywords, path } = destinations[id];
  // The path's last segment supplies an English name in every language.
  return {
    names: [t(titleKey)],
    details: [...(keywords?.split(' ') ?? []), path.split('/').at(-1)],
  };
}
