import {memo} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, StyleSheet} from 'react-native';
import {
  type ColorName,
  createStylesHook,
  getMaxFontScale,
  type TextVariant,
  typography,
} from 'theme';

const variantStyles = StyleSheet.create(typography);
const alignmentStyles = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
const useColorStyles = createStylesHook(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, {color}])),
);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignmentStyles;
}

export const Text = memo(function TextView({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? typography[variant].fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[variantStyles[variant], colorStyles[color], align && alignmentStyles[align], style]}
      {...props}
    />
  );
});
