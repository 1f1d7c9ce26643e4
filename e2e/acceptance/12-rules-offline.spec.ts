import {createPlayer, expect, test} from '../support/fixtures.ts';
import type {Phone} from '../support/phone.ts';
import {chapters, openChapter} from '../support/rules.ts';

const AIRPLANE_MODE = {isOnline: false};

function listTexts({title, blocks}: (typeof chapters)[number]['sections'][number]): string[] {
  const blockTexts = blocks.flatMap(block => {
    switch (block.type) {
      case 'steps':
      case 'list':
        return block.items;
      case 'facts':
        return block.items.map(fact => fact.label);
      case 'figure':
        return [block.caption, ...block.legend];
      case 'drill':
        return [block.setup, block.goal, block.mistake];
      case 'exercise':
        return ['Who scores?'];
      default:
        return [block.text];
    }
  });
  return [title, ...blockTexts];
}

async function expectEveryChapterToOpenFully(phone: Phone) {
  await phone.page.context().setOffline(true);
  for (const chapter of chapters) {
    await openChapter(phone, chapter);
    await expect(phone.getControl(/^(Next: |All chapters)/)).toBeVisible();
    const displayedText = await phone.page.locator('body').innerText();
    const missingTexts = chapter.sections
      .flatMap(listTexts)
      .filter(text => !displayedText.includes(text));
    expect(missingTexts, chapter.id).toEqual([]);
    for (const block of chapter.sections.flatMap(section => section.blocks)) {
      if (block.type === 'figure') {
        await expect(phone.getControl(block.description, 'img')).toBeVisible();
      }
    }
    await phone.press('Back');
  }
}

/** The API requests since the page loaded, from the browser's own record. */
function listApiRequests({page}: Phone) {
  return page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(entry => entry.name)
      .filter(url => url.includes('/api/')),
  );
}

test('in airplane mode, every chapter opens fully without an account', async ({openPhone}) => {
  const phone = await openPhone({settings: AIRPLANE_MODE});
  await phone.press('Read the rules');
  await expectEveryChapterToOpenFully(phone);
  expect(await listApiRequests(phone)).toEqual([]);
});

test('in airplane mode, every chapter opens fully for a player', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server), settings: AIRPLANE_MODE});
  await phone.press('Rules', 'tab');
  await expectEveryChapterToOpenFully(phone);
  expect(await listApiRequests(phone)).toEqual([]);
});
