import {Text as NativeText, type TextProps as NativeTextProps, StyleSheet} from 'react-native';
import {type ColorName, getMaxFontScale, type TextVariant, typography, useTheme} from 'theme';

const variantStyles = StyleSheet.create(typography);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({variant = 'body', color = 'text', align, style, ...props}: TextProps) {
  const {colors} = useTheme();
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? typography[variant].fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[variantStyles[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}
