import {expect, test} from '../support/fixtures.ts';
import type {Phone} from '../support/phone.ts';
import {getHeading} from '../support/rules.ts';

async function readUpToDeadBoules(phone: Phone) {
  await phone.press('Read the rules');
  await phone.press(/^Throwing/);
  await phone.press('In this chapter');
  await phone.press('Dead boules');
  await expect(getHeading(phone, 'Dead boules')).toBeInViewport();
  await phone.press('Back');
}

test('a search result opens at its section', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.press('Read the rules');
  await phone.fill('Search the rules', 'picked up');
  await phone.press(/^A boule is picked up/);
  await expect(getHeading(phone, 'A boule is picked up before the count')).toBeInViewport();
});

test('a suggestion shows its ruling', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.press('Read the rules');
  await phone.press('Search the rules', 'searchbox');
  await phone.press('On the line');
  await expect(phone.getText('It is still in play.')).toBeInViewport();
});

test('the reading position survives a restart', async ({openPhone}) => {
  const phone = await openPhone();
  await readUpToDeadBoules(phone);
  await phone.expectText('Throwing · Dead boules');
  await phone.restart();
  await phone.press('Read the rules');
  await phone.press(/^Continue reading/);
  await expect(getHeading(phone, 'Dead boules')).toBeInViewport();
});

test('looking up a ruling leaves the reading position', async ({openPhone}) => {
  const phone = await openPhone();
  await readUpToDeadBoules(phone);
  await phone.fill('Search the rules', 'leaf');
  await phone.press(/^A leaf blows/);
  await expect(getHeading(phone, 'A leaf blows over the jack')).toBeInViewport();
  await phone.press('Back');
  await phone.press('Clear');
  await phone.expectText('Throwing · Dead boules');
});

test('an app with the current revision downloads nothing', async ({openPhone}) => {
  const phone = await openPhone();
  const response = phone.page.waitForResponse('**/api/rules');
  await phone.press('Read the rules');
  expect((await response).status()).toBe(304);
});
