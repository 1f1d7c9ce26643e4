import {Router} from 'express';
import type {Context} from '../../context.ts';
import {formatLocalDate} from '../../modules/stickers/deliveryDate.ts';
import {
  getRequestDetails,
  markRequestDelivered,
  markRequestShipped,
  searchRequests,
} from '../../modules/stickers/requestService.ts';
import {createStickerPdf} from '../../modules/stickers/stickerPdf.ts';
import {listRequestStickers} from '../../modules/stickers/stickerService.ts';
import {commitChange} from '../commitChange.ts';
import {parseId, parseTabbedListingQuery} from '../input.ts';
import {renderPage} from '../rendering.ts';

export function createStickerRequestsRouter(context: Context): Router {
  const {database, clock, config} = context;
  const router = Router();

  async function getRequestWithStickers(id: string) {
    return {
      stickerRequest: await getRequestDetails(database, id),
      stickers: await listRequestStickers(database, id),
    };
  }

  router.get('/sticker-requests', async (request, response) => {
    const query = parseTabbedListingQuery(request, ['requested', 'shipped', 'delivered']);
    const listing = await searchRequests(database, query.status, query);
    renderPage(response, 'stickerRequests', {query, listing, today: formatLocalDate(clock.now())});
  });

  router.get('/sticker-requests/:id', async (request, response) => {
    const details = await getRequestWithStickers(parseId(request.params.id));
    renderPage(response, 'stickerRequest', {...details, today: formatLocalDate(clock.now())});
  });

  router.get('/sticker-requests/:id/stickers.pdf', async (request, response) => {
    const {stickerRequest, stickers} = await getRequestWithStickers(parseId(request.params.id));
    response.attachment(`carreau-stickers-${stickerRequest.id.slice(0, 8)}.pdf`);
    createStickerPdf(
      config.publicUrl,
      stickerRequest,
      stickers.map(({code}) => code),
    ).pipe(response);
  });

  router.post('/sticker-requests/:id/ship', (request, response) => {
    const id = parseId(request.params.id);
    return commitChange(context, response, {
      action: 'sticker_request_shipped',
      subjectId: id,
      apply: transaction => markRequestShipped(context, transaction, id),
      nextPath: `/sticker-requests/${id}`,
    });
  });

  router.post('/sticker-requests/:id/deliver', (request, response) => {
    const id = parseId(request.params.id);
    return commitChange(context, response, {
      action: 'sticker_request_delivered',
      subjectId: id,
      apply: transaction => markRequestDelivered(transaction, id),
      nextPath: `/sticker-requests/${id}`,
    });
  });

  return router;
}
