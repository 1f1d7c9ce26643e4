import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useServices} from 'services';
import {getMaxFontScale, type TextVariant, typography} from 'theme';

/**
 * Detects that `label` takes more than one line. The result holds until the label or the text size changes,
 * so that a label that fits once the icon is gone does not bring the icon back.
 */
export function useLabelWrap(label: string, variant: TextVariant) {
  const {fontSize, lineHeight} = typography[variant];
  const fontScale = Math.min(useServices().useFontScale(), getMaxFontScale(fontSize));
  const [wrappedKey, setWrappedKey] = useState<string>();
  const key = `${fontScale}:${label}`;
  return {
    hasWrapped: wrappedKey === key,
    onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
      if (Math.round(layout.height / (lineHeight * fontScale)) > 1) {
        setWrappedKey(key);
      }
    },
  };
}
