import {captureScreen} from './captureScreen.ts';
import type {Phone} from './phone.ts';

/** Runs `openScreen` and captures `<name>-loading` while requests to `url` are pending, then `<name>-error` when they fail. */
export async function captureLoadStates(
  phone: Phone,
  name: string,
  url: RegExp,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  // Each language change reloads the query. A 5xx would be retried, and show the skeleton meanwhile.
  await phone.page.route(url, route => failure.then(() => route.fulfill({status: 429})));
  await openScreen();
  await phone.getControl('Loading', 'progressbar').waitFor();
  await captureScreen(phone, `${name}-loading`);
  failRequests();
  await phone.expectText("That didn't load");
  await captureScreen(phone, `${name}-error`);
  await phone.page.unroute(url);
}
