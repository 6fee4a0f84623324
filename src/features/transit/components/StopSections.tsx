import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { sortBy } from '@/shared/collections';
import { Section } from '@/shared/design-system/Section';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { listTransitOptions } from '../model/options';
import { sortByDeparture } from '../model/recommendations';
import type { ModeProps } from './BestOptionCard';
import { TransitRows } from './TransitRows';

/** One mode's departures, grouped by stop, nearest first. */
export function StopSections({ transit, campusId, mode }: ModeProps): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const start = { venue: { campusId, rooms: [] }, now: useNow(), leaveAt: null };
  const options = sortBy(
    listTransitOptions(campusData, transit, start).filter(option => option.mode === mode),
    option => option.walkMinutes,
  );
  if (mode === 'bike' || options.length === 0) return <TransitRows options={options} canPin />;

  return uniqBy(options, option => option.stop.name.zh).map(({ stop, walkMinutes }) => (
    <Section
      key={stop.id}
      title={localizeText(stop.name)}
      detail={t('transit.walk', { minutes: walkMinutes })}
    >
      <TransitRows
        options={sortByDeparture(options.filter(option => option.stop.name.zh === stop.name.zh))}
        canPin
        isCompact
      />
    </Section>
  ));
}
