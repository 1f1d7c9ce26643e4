import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {listScreens} from './features';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_ORDER = ['Map', 'History', 'Play', 'Buzz', 'Rules'] as const;

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const scenes = new Map(listScreens('tabs'));
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TAB_ORDER.map(name => {
        const Scene = scenes.get(name);
        return Scene && <Tab.Screen key={name} name={name} component={Scene} />;
      })}
    </Tab.Navigator>
  );
}
