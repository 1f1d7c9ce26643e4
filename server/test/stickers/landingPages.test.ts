import {expect, test} from 'vitest';
import {createLocation} from '../support/factories.ts';
import {createSticker} from '../support/stickerFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const ID = '9ea41231-f15a-4356-b551-65e657bece7e';

test("a sticker's page opens the app at its code, without an account", async () => {
  const {code} = await createSticker(server);
  expect((await server.api.get(`/c/${code}`)).text).toContain(`href="carreau://c/${code}"`);
});

test.each([
  ['nl-BE,nl;q=0.9', 'Openen in Carreau'],
  ['de,fr;q=0.8', 'Ouvrir dans Carreau'],
  ['de', 'Open in Carreau'],
])('Accept-Language %s gives "%s"', async (header, expectedLabel) => {
  const {code} = await createSticker(server);
  expect((await server.api.get(`/c/${code}`).set('Accept-Language', header)).text).toContain(
    expectedLabel,
  );
});

test("a location's name stays text on a sticker's page", async () => {
  const location = await createLocation(server, {name: '<script>alert(1)</script>'});
  const {code} = await createSticker(server, {courtId: location.courts[0].id});
  const {text} = await server.api.get(`/c/${code}`);
  expect(text).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
  expect(text).not.toContain('<script');
});

test('an unknown code gives a page that says so', async () => {
  expect(await server.api.get('/c/ACDE3467FHJK')).toMatchObject({
    status: 404,
    text: expect.stringContaining('Not a court code'),
  });
});

test.each([`locations/${ID}`, 'reservations'])(
  '/open/%s opens that path in the app',
  async path => {
    expect((await server.api.get(`/open/${path}`)).text).toContain(`href="carreau://${path}"`);
  },
);

test('/open refuses a path that is not listed', async () => {
  expect((await server.api.get(`/open/courts/${ID}`)).status).toBe(404);
});

test('the style sheet is served', async () => {
  expect((await server.api.get('/assets/base.css')).type).toBe('text/css');
});
