import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { ScreenOpeningProvider } from '@/shared/runtime/ScreenOpening';

function ScreenFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t('errors.unexpected')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure}>
      <ScreenOpeningProvider>{children}</ScreenOpeningProvider>
    </ErrorBoundary>
  );
}
