import jsQR from 'jsqr';
import {pdf} from 'pdf-to-img';
import {PNG} from 'pngjs';
import {expect, test} from 'vitest';
import {SHEET_LAYOUT} from '../../src/modules/stickers/stickerPdf.ts';
import {signInOperator} from '../support/backofficeClient.ts';
import {createPlayer} from '../support/factories.ts';
import {createStickerRequest} from '../support/stickerFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const A4_WIDTH_MILLIMETERS = 210;

async function downloadPdf(requestValues: object) {
  const request = await createStickerRequest(server, await createPlayer(server), requestValues);
  const response = await (
    await signInOperator(server)
  ).get(`/sticker-requests/${request.id}/stickers.pdf`);
  return {codes: request.codes, content: response.body as Buffer};
}

/** jsQR reads one code per image, so each sticker is cropped from the page. */
function decodePage(page: PNG): string[] {
  const convertToPixels = (millimeters: number) =>
    Math.round((millimeters * page.width) / A4_WIDTH_MILLIMETERS);
  const size = convertToPixels(SHEET_LAYOUT.stickerSize);
  return SHEET_LAYOUT.positions.flatMap(({x, y}) => {
    const sticker = new PNG({width: size, height: size});
    PNG.bitblt(page, sticker, convertToPixels(x), convertToPixels(y), size, size, 0, 0);
    return jsQR(new Uint8ClampedArray(sticker.data), size, size)?.data ?? [];
  });
}

test("the QR codes of the rendered PDF hold the stickers' addresses", async () => {
  const {codes, content} = await downloadPdf({quantity: 10});
  const decodedUrls: string[] = [];
  for await (const image of await pdf(content, {scale: 2})) {
    decodedUrls.push(...decodePage(PNG.sync.read(image)));
  }
  expect(decodedUrls).toEqual(codes.map(code => `${server.url}/c/${code}`));
});

test('every font in the PDF is an embedded Nunito', async () => {
  const {content} = await downloadPdf({recipientName: 'Şeyma Łukasik'});
  const fontNames = content.toString('latin1').match(/(?<=\/BaseFont \/)\S+/g);
  expect(fontNames).not.toBeNull();
  expect(fontNames.filter(name => !/^[A-Z]{6}\+Nunito-/.test(name))).toEqual([]);
});

test('the longest address fits on one page after the stickers', async () => {
  const {content} = await downloadPdf({
    quantity: 6,
    recipientName: 'W'.repeat(60),
    street: 'W'.repeat(80),
    city: 'W'.repeat(60),
  });
  expect((await pdf(content)).length).toBe(2);
});
