import {getMaxFontScale} from '../src/theme/typography';

/** Set on the root element while the font scale is not 1. */
const SCALED_CLASS = 'scaled-text';

// A phone scales text by its accessibility setting, and react-native-web does not. This module adds a
// scaled copy of each rule that react-native-web inserts, so it must be imported before the app.
const scaledRules = new CSSStyleSheet();
document.adoptedStyleSheets = [scaledRules];

function getScaledDeclarations(property: string, pixels: number): string {
  return property === 'font-size'
    ? `--text-scale:min(var(--font-scale),${getMaxFontScale(pixels)});font-size:calc(${pixels}px*var(--text-scale))`
    : `line-height:calc(${pixels}px*var(--text-scale,1))`;
}

const {insertRule} = CSSStyleSheet.prototype;

CSSStyleSheet.prototype.insertRule = function insertRuleWithScaledCopy(rule, index) {
  const match = /^(\.r-[^{]+)\{(font-size|line-height):([\d.]+)px;/.exec(rule);
  if (match) {
    const [, selector, property = '', pixels] = match;
    const declarations = getScaledDeclarations(property, Number(pixels));
    insertRule.call(scaledRules, `.${SCALED_CLASS} ${selector}{${declarations}}`);
  }
  return insertRule.call(this, rule, index);
};

export function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  document.documentElement.classList.toggle(SCALED_CLASS, fontScale !== 1);
}
