import type { CampusId } from '@nextbell/contract';
import type { Transit } from '@nextbell/contract/transit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy, uniqueBy } from '@/shared/collections';
import { Section } from '@/shared/design-system/Section';
import { localizeText } from '@/shared/i18n/format';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { FIRST_FRAME_ROW_COUNT } from '@/shared/runtime/StagedRow';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import { useNow } from '@/shared/runtime/useNow';
import { listTransitOptions, type TransitOption } from '../model/options';
import { sortByDeparture } from '../model/recommendations';
import { TransitRows } from './TransitRows';

interface StopSectionsProps {
  transit: Transit;
  campusId: CampusId;
  mode: TransitOption['mode'];
}

/** One mode's departures, grouped by stop, nearest first. */
export function StopSections({ transit, campusId, mode }: StopSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const hasPainted = useHasPainted();
  const start = { venue: { campusId, rooms: [] }, now: useNow(), leaveAt: null };
  const options = sortBy(
    listTransitOptions(campusData, transit, start).filter(option => option.mode === mode),
    option => option.walkMinutes,
  );
  if (mode === 'bike' || options.length === 0) return <TransitRows options={options} canPin />;

  return uniqueBy(options, option => option.stop.name.zh)
    .slice(0, hasPainted ? undefined : 1)
    .map(({ stop, walkMinutes }) => (
      <Section
        key={stop.id}
        title={localizeText(stop.name)}
        detail={t('transit.walk', { minutes: walkMinutes })}
      >
        <TransitRows
          options={sortByDeparture(
            options.filter(option => option.stop.name.zh === stop.name.zh),
          ).slice(0, hasPainted ? undefined : FIRST_FRAME_ROW_COUNT)}
          canPin
          isCompact
        />
      </Section>
    ));
}
