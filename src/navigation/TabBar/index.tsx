import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {LiveGameBar} from 'components/LiveGameBar';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useUnreadCount} from 'data/queries/inbox';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useStableCallback} from 'hooks/useStableCallback';
import {useTranslation} from 'i18n';
import {radius, spacing} from 'theme';
import type {TabParamList} from '../types';
import {useStyles} from './styles';

const ICONS = {
  Map: 'map',
  History: 'time',
  Play: 'scan',
  Buzz: 'notifications',
  Rules: 'book',
} as const;

interface TabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  unreadCount: number;
  onPress(name: keyof TabParamList): void;
}

const Tab = memo(function TabView({name, isSelected, unreadCount, onPress}: TabProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primaryText' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('common.unreadTab', {label, count: unreadCount}) : label}
      onPress={() => onPress(name)}
      style={styles.tab}>
      {name === 'Play' ? (
        <View style={styles.playButton}>
          <Gradient borderRadius={radius.pill} />
          <Icon name="scan" size={26} color="onFill" />
        </View>
      ) : (
        <View>
          <Icon
            name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
            size={25}
            color={color}
          />
          {unreadCount > 0 && (
            <View style={styles.badge}>
              <Text variant="micro" color="onFill">
                {unreadCount > 9 ? '9+' : unreadCount}
              </Text>
            </View>
          )}
        </View>
      )}
      <Text variant="micro" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  const isKeyboardVisible = useIsKeyboardVisible();
  const openTab = useStableCallback((name: keyof TabParamList) => {
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
    navigation.navigate(name);
  });
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.container}>
      <LiveGameBar />
      <View
        role="tablist"
        style={[styles.bar, {paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.sm)}]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={state.index === index}
            unreadCount={route.name === 'Buzz' ? unreadCount : 0}
            onPress={openTab}
          />
        ))}
      </View>
    </View>
  );
}
