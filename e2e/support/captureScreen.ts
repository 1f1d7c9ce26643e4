import {fileURLToPath} from 'node:url';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Locator} from '@playwright/test';
import {DEFAULT_VIEWPORT, type Phone} from './phone.ts';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const RENDER_DELAY_MS = 350;

const DEFAULT_VARIANT = {
  name: 'dark',
  colorScheme: 'dark',
  viewport: DEFAULT_VIEWPORT,
  languageTag: 'en-GB',
  fontScale: 1,
  isAudited: true,
} as const;
const VARIANTS = [
  {...DEFAULT_VARIANT, name: 'light', colorScheme: 'light'},
  {
    ...DEFAULT_VARIANT,
    name: 'french-320',
    viewport: {width: 320, height: 640},
    languageTag: 'fr-BE',
    isAudited: false,
  },
  {
    ...DEFAULT_VARIANT,
    name: 'dutch-200',
    colorScheme: 'light',
    languageTag: 'nl-NL',
    fontScale: 2,
    isAudited: false,
  },
  // Last, so that the test continues in English.
  DEFAULT_VARIANT,
] as const;

async function listSeriousViolations({page}: Phone): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // One frame needs no second page to combine results.
    .setLegacyMode()
    .exclude('.status-bar')
    .options({resultTypes: ['violations']})
    // Scrolling by keyboard focus is a browser concern; a phone's screen reader scrolls any scroll view.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

/**
 * Saves the current screen as screenshots/<name>.<variant>.png in both themes, in French at 320 points and
 * in Dutch at 200% text, and fails the test on a serious accessibility violation. Each variant is scrolled
 * so that `anchor` is in the middle.
 */
export async function captureScreen(phone: Phone, name: string, anchor?: Locator): Promise<void> {
  const {page} = phone;
  // A handle, because the locator's text changes with the language.
  const anchorElement = await anchor?.elementHandle();
  let currentLanguageTag: string = DEFAULT_VARIANT.languageTag;
  for (const {
    name: variantName,
    colorScheme,
    viewport,
    languageTag,
    fontScale,
    isAudited,
  } of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    // The browser reports both with its next frame, and react-native-web misses the report during a render.
    await page.evaluate(
      () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await phone.updateSettings(
      languageTag === currentLanguageTag ? {fontScale} : {languageTag, fontScale},
    );
    currentLanguageTag = languageTag;
    await anchorElement?.evaluate(element => element.scrollIntoView({block: 'center'}));
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png`});
    if (isAudited) {
      expect.soft(await listSeriousViolations(phone), `${name}.${variantName}`).toEqual([]);
    }
  }
}
