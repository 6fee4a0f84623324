import type { ReactNode } from 'react';
import { profileQuery } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { Checklist } from '../components/Checklist';
import { Guides } from '../components/Guides';
import { KeyDates } from '../components/KeyDates';
import { useIsFreshman } from '../data/useIsFreshman';

export function FreshmanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const result = useCachedQuery(profileQuery);
  const isFreshman = useIsFreshman();
  return (
    <Screen title={t('freshman.title')}>
      <QueryState result={result}>
        {profile =>
          isFreshman ? (
            <>
              <Checklist studentName={profile.name} />
              <Deferred>
                <KeyDates />
                <Guides />
              </Deferred>
            </>
          ) : (
            <EmptyState
              icon="sparkles-outline"
              tone="orange"
              title={t('freshman.closed')}
              message={t('freshman.closedHint')}
              action={{ label: t('freshman.exploreCampus'), onPress: () => navigate('campus') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
