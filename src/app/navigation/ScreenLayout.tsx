import type { Route } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { STACK_IDS } from '@/shared/navigation/destinations';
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

export function renderScreenLayout({
  route,
  children,
}: {
  route: Route<string>;
  children: ReactNode;
}): ReactElement {
  // Only a push animation hides controls that arrive a frame late.
  const isPushed = STACK_IDS.some(id => id === route.name);
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure}>
      {isPushed ? <ScreenOpeningProvider>{children}</ScreenOpeningProvider> : children}
    </ErrorBoundary>
  );
}
