import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/src/components/ui/Icon';
import { renderWithErrorBoundary } from '@/src/components/ui/ScreenErrorBoundary';
import { colors } from '@/src/design-system/colors';
import type { TabParamList } from '@/src/navigation/routes';

import { AssistantScreen } from '../screens/AssistantScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MapScreen } from '../screens/MapScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParamList>();

function createIconOptions(name: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon name={name} size={22} color={color} /> };
}

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={renderWithErrorBoundary}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.unknownText,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={createIconOptions('home')} />
      <Tabs.Screen name="Devices" component={DevicesScreen} options={createIconOptions('cpu')} />
      <Tabs.Screen name="Map" component={MapScreen} options={createIconOptions('share-2')} />
      <Tabs.Screen
        name="Assistant"
        component={AssistantScreen}
        options={createIconOptions('message-circle')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions('settings')}
      />
    </Tabs.Navigator>
  );
}
