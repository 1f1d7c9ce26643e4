import type {Phone} from './phone.ts';

/** Holds the requests that match `url`. The returned function fails them, and all later ones. */
export async function delayFailure({page}: Phone, url: RegExp): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  // The app retries a 5xx, so each change of language would show the skeleton again for seconds.
  await page.route(url, route =>
    failure.then(() => route.fulfill({status: 422, json: {code: 'internal_error'}})),
  );
  return failRequests;
}
