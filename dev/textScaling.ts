import {getMaxFontScale} from '../src/theme/typography';

// A phone scales text by its accessibility setting, and react-native-web does not. This module
// rewrites the CSS rules that react-native-web inserts, so it must be imported before the app.
const {insertRule} = CSSStyleSheet.prototype;

CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
  const scaledRule = rule
    .replace(
      /^(\.r-[^{]+)\{font-size:([\d.]+)px;/,
      (_match, selector, size) =>
        `${selector}{--text-scale:min(var(--font-scale),${getMaxFontScale(Number(size))});font-size:calc(${size}px*var(--text-scale));`,
    )
    .replace(
      /^(\.r-[^{]+)\{line-height:([\d.]+)px;/,
      '$1{line-height:calc($2px*var(--text-scale,1));',
    );
  return insertRule.call(this, scaledRule, index);
};

export function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}
