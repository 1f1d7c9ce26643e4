import {useFocusEffect} from '@react-navigation/native';
import {type PropsWithChildren, useCallback} from 'react';
import {type DimensionValue, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTranslation} from 'i18n';
import {radius} from 'theme';
import {useStyles} from './styles';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  borderRadius = radius.sm,
}: SkeletonBlockProps) {
  return <View style={[useStyles().block, {height, width, borderRadius}]} />;
}

/** Pulses its blocks while the screen is focused, and tells a screen reader that content is loading. */
export function Skeleton({children}: PropsWithChildren) {
  const styles = useStyles();
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  useFocusEffect(
    useCallback(() => {
      opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
      return () => opacity.set(1);
    }, [opacity]),
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({rowCount = 4}: {rowCount?: number}) {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock height={42} width={42} />
          <View style={styles.lines}>
            <SkeletonBlock height={16} width={index % 2 === 0 ? '65%' : '50%'} />
            <SkeletonBlock height={12} width="35%" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
