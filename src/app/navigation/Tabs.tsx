import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, TAB_IDS } from '@/shared/navigation/destinations';
import { renderScreenLayout } from './ScreenLayout';
import { screens } from './screens';
import { TabBar } from './TabBar';
import { useSignedInServices } from './useSignedInServices';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { hasSidebar } = useWindowLayout();
  useSignedInServices();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={props => !hasSidebar && <TabBar {...props} />}
    >
      {TAB_IDS.map(id => (
        <Tab.Screen
          key={id}
          name={id}
          component={screens[id]}
          options={{ title: t(destinations[id].titleKey) }}
        />
      ))}
    </Tab.Navigator>
  );
}
