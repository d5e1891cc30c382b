import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ListsScreen } from '../screens/lists/lists-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { TemplatesScreen } from '../screens/templates/templates-screen';
import type { TabParams } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Lists" component={ListsScreen} />
      <Tabs.Screen name="Templates" component={TemplatesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
