import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Dimensions, View } from 'react-native';
import { Button } from '@/shared/design-system/Button';
import { createStyles } from '@/shared/design-system/theme';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TABS_ROUTE } from '@/shared/navigation/destinations';
import { createOnDemandComponent } from '@/shared/runtime/onDemandComponent';

const MIN_TABLET_SCREEN_SIZE = 600;

const Sidebar = createOnDemandComponent(
  async () => (await import('@/features/tablet/components/Sidebar')).Sidebar,
);
const KeyCommands = createOnDemandComponent(
  async () => (await import('@/features/tablet/components/KeyCommands')).KeyCommands,
);
const DragPreview = createOnDemandComponent(
  async () => (await import('@/shared/drag-drop/DragPreview')).DragPreview,
);

function isTabletScreen(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SCREEN_SIZE;
}

function SidebarFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return <Button variant="link" label={t('common.retry')} onPress={resetErrorBoundary} />;
}

/** Adds a wide window's parts around the stack, which keeps its position in the tree on a resize. */
export function WindowFrame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { hasSidebar, sidebarWidth } = useWindowLayout();
  const [rootRoute, firstPushedRoute] = state.routes;
  const isSignedIn = rootRoute?.name === TABS_ROUTE;

  return (
    <View style={styles.window}>
      {isSignedIn && hasSidebar && (
        <View style={[styles.sidebar, { width: sidebarWidth }]}>
          <ErrorBoundary FallbackComponent={SidebarFailure}>
            <Sidebar
              tabName={getFocusedRouteNameFromRoute(rootRoute) ?? 'today'}
              pushedName={firstPushedRoute?.name}
            />
          </ErrorBoundary>
        </View>
      )}
      {children}
      {isSignedIn && (hasSidebar || isTabletScreen()) && (
        <ErrorBoundary fallback={null}>
          <KeyCommands />
          <DragPreview />
        </ErrorBoundary>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row' },
  sidebar: {
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
}));
