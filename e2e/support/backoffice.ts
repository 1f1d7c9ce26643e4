import {type Browser, expect, type Page} from '@playwright/test';
import {OPERATOR_EMAIL, type TestServer} from '../../server/test/support/testServer.ts';

export async function openSignInPage(browser: Browser, server: TestServer): Promise<Page> {
  const page = await browser.newPage({baseURL: server.url, viewport: {width: 1280, height: 800}});
  await page.goto('/backoffice');
  return page;
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name, exact: true}).first().click();
}

export function openSection(page: Page, name: string): Promise<void> {
  return page
    .getByRole('navigation', {name: 'Back office'})
    .getByRole('link', {name, exact: true})
    .click();
}

/** Returns the code from the operator's mail. */
export async function requestOperatorCode(page: Page, server: TestServer): Promise<string> {
  const findMail = () => server.smtp.mails.findLast(({to}) => to === OPERATOR_EMAIL);
  await page.getByLabel('E-mail address').fill(OPERATOR_EMAIL);
  await pressButton(page, 'Send me a code');
  await expect.poll(findMail).toBeDefined();
  return findMail().subject.slice(0, 6);
}

/** Opens the back office in a browser window of its own. The caller closes the page. */
export async function signInOperator(browser: Browser, server: TestServer): Promise<Page> {
  const page = await openSignInPage(browser, server);
  await page.getByLabel('Six-digit code').fill(await requestOperatorCode(page, server));
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', {name: 'Overview'})).toBeVisible();
  return page;
}

export async function grantClubAccess(page: Page, clubName: string): Promise<void> {
  await openSection(page, 'Club access');
  await page.getByRole('row', {name: clubName}).getByRole('button', {name: 'Grant'}).click();
  await expect(page.getByRole('status')).toHaveText('Club access granted.');
}
