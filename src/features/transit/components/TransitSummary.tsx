import type { Instant } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import type { Venue } from '@/shared/schedule/travel';
import { usePinnedRouteIds } from '../data/pins';
import { transitQuery } from '../data/transitQuery';
import { listTransitOptions } from '../model/options';
import { recommendOptions } from '../model/recommendations';
import { TransitRows } from './TransitRows';

interface TransitSummaryProps {
  venue: Venue;
  /** The end of the class that the student must wait for. */
  bellAt?: Instant;
}

export function TransitSummary({ venue, bellAt = 0 }: TransitSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const navigate = useNavigate();
  const now = useNow();
  const pinnedIds = usePinnedRouteIds();
  const { data, errorCode } = useCachedQuery(transitQuery);
  const options = data
    ? listTransitOptions(campusData, data, { venue, now, leaveAt: Math.max(now, bellAt) })
    : [];

  return (
    <Section
      title={t(bellAt > now ? 'transit.whenClassEnds' : 'transit.leavingNow')}
      action={{
        label: t('transit.title'),
        onPress: () => navigate('transit', { campus: venue.campusId }),
      }}
    >
      {data === null && errorCode === null ? (
        <SkeletonRows />
      ) : (
        <TransitRows options={recommendOptions(options, pinnedIds)} />
      )}
    </Section>
  );
}
