import {Router} from 'express';
import type {Context} from '../../context.ts';
import {normalizeCode} from '../../modules/stickers/code.ts';
import {searchStickers, unlinkSticker} from '../../modules/stickers/stickerService.ts';
import {commitChange} from '../commitChange.ts';
import {parseListingQuery} from '../input.ts';
import {renderPage} from '../rendering.ts';

export function createStickersRouter(context: Context): Router {
  const router = Router();

  router.get('/stickers', async (request, response) => {
    const query = parseListingQuery(request);
    renderPage(response, 'stickers', {
      query,
      listing: await searchStickers(context.database, query),
    });
  });

  router.post('/stickers/:code/unlink', (request, response) => {
    const code = normalizeCode(request.params.code);
    return commitChange(context, response, {
      action: 'sticker_unlinked',
      subjectId: code,
      apply: transaction => unlinkSticker(transaction, code),
      describe: courtId => `From court ${courtId}`,
      nextPath: `/stickers?search=${code}`,
    });
  });

  return router;
}
