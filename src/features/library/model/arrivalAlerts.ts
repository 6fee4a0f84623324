import { CAMPUS_IDS, type CampusData, type CampusId, type SchoolDate } from '@nextbell/contract';
import type { LibraryAccount } from '@nextbell/contract/libraryAccount';
import { t } from 'i18next';
import type { ArrivalAlert } from '@/device/types';
import { buildPath } from '@/shared/navigation/link';
import { findLibraryBuilding } from '@/shared/schedule/travel';
import { findCampusId, listLoansDueWithin, listReadyHolds, URGENT_DAYS } from './account';
import { formatTitles } from './format';

/** The smallest radius that both platforms detect reliably. */
const BUILDING_RADIUS_METERS = 100;
const CAMPUS_RADIUS_METERS = 300;

function getLibraryRegion(
  campusData: CampusData,
  campusId: CampusId,
): Pick<ArrivalAlert, 'position' | 'radiusMeters'> {
  const campus = campusData.campuses[campusId];
  const building = findLibraryBuilding(campusData, campusId);
  return building
    ? { position: building.position, radiusMeters: BUILDING_RADIUS_METERS }
    : { position: campus.position, radiusMeters: CAMPUS_RADIUS_METERS };
}

/** One alert per library that has something to return or collect. */
export function listArrivalAlerts(
  campusData: CampusData,
  account: LibraryAccount,
  today: SchoolDate,
): ArrivalAlert[] {
  return CAMPUS_IDS.flatMap(campusId => {
    const isAtCampus = ({ location }: { location: string }): boolean =>
      (findCampusId(campusData, location) ?? campusId) === campusId;
    const loans = listLoansDueWithin(account.loans, URGENT_DAYS, today).filter(isAtCampus);
    const holds = listReadyHolds(account.holds, today).filter(isAtCampus);
    const lines = [
      loans.length > 0 && t('library.arrival.toReturn', { titles: formatTitles(loans) }),
      holds.length > 0 && t('library.arrival.toCollect', { titles: formatTitles(holds) }),
    ].filter(Boolean);
    if (lines.length === 0) return [];
    return {
      ...getLibraryRegion(campusData, campusId),
      id: `libraryArrival/${campusId}`,
      title: t('library.arrival.nearby'),
      body: lines.join('\n'),
      path: buildPath({ id: 'library', params: { campus: campusId } }),
      channel: { id: 'libraryArrival', name: t('library.arrival.title') },
    };
  });
}
