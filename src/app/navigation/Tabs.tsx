import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { destinations, TAB_IDS } from '@/shared/navigation/destinations';
import { renderScreenLayout } from './ScreenLayout';
import { screens } from './screens';
import { TabBar } from './TabBar';
import { useSignedInServices } from './useSignedInServices';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  useSignedInServices();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={props => <TabBar {...props} />}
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
