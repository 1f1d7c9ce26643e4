import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from 'theme';

const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
});

/** Fills its parent with the crimson gradient. Render it as the first child. */
export const Gradient = memo(function GradientView({borderRadius}: {borderRadius: number}) {
  const id = useId();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.fill, {borderRadius}]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primaryGradientStart} />
            <Stop offset="1" stopColor={colors.primaryGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

/** A soft crimson light in the top right corner of its parent. */
export const Glow = memo(function GlowView() {
  const id = useId();
  const {colors, colorScheme} = useTheme();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height={420} viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} cx="0.9" cy="0" r="0.9" fx="0.9" fy="0">
            <Stop
              offset="0"
              stopColor={colors.primary}
              stopOpacity={colorScheme === 'dark' ? 0.3 : 0.14}
            />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
