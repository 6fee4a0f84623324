import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { getActiveAccount } from '@/shared/api/account';
import { useTheme } from '@/shared/design-system/theme';
import type { Theme } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, STACK_IDS, TABS_ROUTE } from '@/shared/navigation/destinations';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordSelector } from '@/shared/storage/useRecord';
import { updateCurrentLink } from './currentLink';
import { linking, SIGN_IN_ROUTE } from './linking';
import { renderScreenLayout } from './ScreenLayout';
import { screens, SignInScreen } from './screens';
import { SplitStack as Stack } from './SplitStack';
import { Tabs } from './Tabs';
import { WindowFrame } from './WindowFrame';

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
}

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const isSignedIn = useRecordSelector(records => getActiveAccount(records) !== null);
  const navigationRef = useNavigationContainerRef<ParamListBase>();

  function handleStateChange(): void {
    updateCurrentLink(navigationRef.getCurrentRoute());
  }

  function handleReady(): void {
    device.system.hideSplashScreen();
    // `onStateChange` does not report the initial state.
    handleStateChange();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        // A link that arrives before sign-in opens its screen afterwards.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        layout={({ state, children }) => <WindowFrame state={state}>{children}</WindowFrame>}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name={TABS_ROUTE} component={Tabs} />
            {STACK_IDS.map(id => (
              <Stack.Screen
                key={id}
                name={id}
                component={screens[id]}
                options={() => ({ title: t(destinations[id].titleKey) })}
              />
            ))}
          </>
        ) : (
          <Stack.Screen
            name={SIGN_IN_ROUTE}
            component={SignInScreen}
            options={{ title: t('common.appName') }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
