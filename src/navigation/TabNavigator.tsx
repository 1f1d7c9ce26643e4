import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, useState} from 'react';
import {listScreens} from './features';
import {TabBar} from './TabBar';
import {IdleTrigger, PreloadedTab} from './tabPreloading';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_ORDER = ['Map', 'History', 'Play', 'Buzz', 'Rules'] as const;
/** A list takes several layout passes to mount, so these tabs mount when the app is first idle. */
const PRELOADED_TABS = ['History', 'Buzz'];

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderPreloadedTab = ({children}: PropsWithChildren) => (
  <PreloadedTab>{children}</PreloadedTab>
);

export function TabNavigator() {
  const scenes = new Map(listScreens('tabs'));
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        {TAB_ORDER.map(name => {
          const Scene = scenes.get(name);
          const preloadProps = PRELOADED_TABS.includes(name) && {
            options: {lazy: !hasBeenIdle},
            layout: renderPreloadedTab,
          };
          return Scene && <Tab.Screen key={name} name={name} component={Scene} {...preloadProps} />;
        })}
      </Tab.Navigator>
      {!hasBeenIdle && <IdleTrigger onIdle={() => setHasBeenIdle(true)} />}
    </>
  );
}
