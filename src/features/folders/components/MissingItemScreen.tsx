import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';

interface MissingItemScreenProps {
  title: string;
  isLoading: boolean;
}

/** Replaces a screen whose folder, note or photo is still loading or does not exist. */
export function MissingItemScreen({ title, isLoading }: MissingItemScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <Screen title={title}>
      {isLoading ? (
        <SkeletonRows />
      ) : (
        <EmptyState
          icon="folder-open-outline"
          tone="neutral"
          title={t('folders.missingTitle')}
          message={t('folders.missingMessage')}
          action={{ label: t('folders.title'), onPress: () => navigate('notes') }}
        />
      )}
    </Screen>
  );
}
