import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {History} from '../screens/history/History';
import {Home} from '../screens/home/Home';
import type {TabRoutes} from '../screens/routes';
import {Settings} from '../screens/settings/Settings';
import {Today} from '../screens/today/Today';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false, sceneStyle: styles.scene}}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Today" getComponent={() => Today} />
      <Tab.Screen name="History" getComponent={() => History} />
      <Tab.Screen name="Settings" getComponent={() => Settings} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: {backgroundColor: 'transparent'},
});
