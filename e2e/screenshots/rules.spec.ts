import {fileURLToPath} from 'node:url';
import {getRules} from '../../server/src/modules/rules/service.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {createPlayer, test} from '../support/fixtures.ts';
import type {Phone} from '../support/phone.ts';
import {chapters, getHeading, openChapter} from '../support/rules.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const WHOLE_CHAPTER_VARIANTS = [
  {name: 'dark', colorScheme: 'dark', width: 390, languageTag: 'en', fontScale: 1},
  {name: 'light-320', colorScheme: 'light', width: 320, languageTag: 'fr', fontScale: 1},
  {name: 'dark-320-200', colorScheme: 'dark', width: 320, languageTag: 'nl', fontScale: 2},
  {name: 'light-320-200', colorScheme: 'light', width: 320, languageTag: 'en', fontScale: 2},
] as const;

test('rules overview and search', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.press('Rules', 'tab');
  await captureScreen(phone, 'rules');
  await phone.fill('Search the rules', 'cochonnet out');
  await captureScreen(phone, 'rules-search');
  await phone.press(/^The jack is knocked out/);
  await captureScreen(phone, 'rules-search-opened');
  await phone.press('Back');
  await phone.fill('Search the rules', 'offside');
  await captureScreen(phone, 'rules-search-empty');
  await phone.press('Clear');
  await phone.press(/^Throwing/);
  await phone.press('In this chapter');
  await captureScreen(phone, 'rules-sections');
  await phone.press('Dead boules');
  await getHeading(phone, 'Throwing').waitFor();
  await phone.press('Back');
  await phone.expectText('Continue reading');
  await captureScreen(phone, 'rules-continue');
});

test('rules signed out', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.press('Read the rules');
  await captureScreen(phone, 'rules-signed-out');
});

/** Saves the whole chapter, with every diagram, by making the viewport as tall as its content. */
async function captureWholeChapter(phone: Phone, chapterId: string) {
  const {page} = phone;
  for (const {name, colorScheme, width, ...settings} of WHOLE_CHAPTER_VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height: 640});
    await phone.updateSettings(settings);
    const edition = phone.getText(getRules().rulebooks[settings.languageTag].edition).last();
    const {y, height} = await edition.boundingBox();
    await page.setViewportSize({width, height: Math.ceil(y + height) + 40});
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/rules-${chapterId}-whole.${name}.png`});
  }
}

for (const chapter of chapters) {
  test(`rules chapter ${chapter.id}`, async ({openPhone}) => {
    const phone = await openPhone();
    await phone.press('Read the rules');
    await openChapter(phone, chapter);
    await captureScreen(phone, `rules-${chapter.id}`);
    await captureWholeChapter(phone, chapter.id);
  });
}

async function answerEnd(phone: Phone, team: string, points: string) {
  await phone.press(team, 'radio');
  await phone.press(points, 'radio');
  await phone.press('Check');
}

test('rules exercise', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.press('Read the rules');
  await phone.press(/^Who scores/);
  await phone.press('Team A', 'radio');
  await captureScreen(phone, 'rules-exercise');
  await answerEnd(phone, 'Team A', '2');
  await captureScreen(phone, 'rules-exercise-correct');
  for (let endNumber = 2; endNumber <= 6; endNumber += 1) {
    await phone.press('Next end');
    await answerEnd(phone, 'Team B', '1');
    if (endNumber === 5) {
      await captureScreen(phone, 'rules-exercise-incorrect');
    }
  }
  await phone.press('See your result');
  await captureScreen(phone, 'rules-exercise-result');
});
