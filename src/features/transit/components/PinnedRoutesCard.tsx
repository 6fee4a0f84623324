import { CAMPUS_IDS } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { usePinnedRouteIds } from '../data/pins';
import { transitQuery } from '../data/transitQuery';
import { listTransitOptions } from '../model/options';
import { TransitRows } from './TransitRows';

function PinnedRoutes({ pinnedIds }: { pinnedIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const navigate = useNavigate();
  const now = useNow();
  const { data } = useCachedQuery(transitQuery);
  if (!data) return null;

  const options = CAMPUS_IDS.flatMap(campusId =>
    listTransitOptions(campusData, data, { venue: { campusId, rooms: [] }, now, leaveAt: null }),
  );
  const pinnedOptions = options.filter(option => pinnedIds.includes(option.id));
  if (pinnedOptions.length === 0) return null;
  return (
    <Section
      title={t('transit.pinnedRoutes')}
      action={{ label: t('transit.title'), onPress: () => navigate('transit') }}
    >
      <TransitRows options={pinnedOptions} />
    </Section>
  );
}

export function PinnedRoutesCard(): ReactNode {
  const pinnedIds = usePinnedRouteIds();
  return pinnedIds.length > 0 && <PinnedRoutes pinnedIds={pinnedIds} />;
}
