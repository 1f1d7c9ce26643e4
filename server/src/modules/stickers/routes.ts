import {defineRoute} from '../../http/route.ts';
import {createRequest, listOwnRequests} from './requestService.ts';
import {
  newStickerRequestSchema,
  stickerLinkSchema,
  stickerParamsSchema,
  stickerRequestListSchema,
  stickerRequestSchema,
  stickerSchema,
} from './schemas.ts';
import {getSticker, linkSticker} from './stickerService.ts';

export const stickerRoutes = [
  defineRoute({
    method: 'get',
    path: '/stickers/{code}',
    operationId: 'getSticker',
    summary: 'A sticker and the court to which it is linked',
    access: 'player',
    params: stickerParamsSchema,
    response: stickerSchema,
    problems: {404: ['unknown_code']},
    handle: ({context, params}) => getSticker(context, params.code),
  }),
  defineRoute({
    method: 'post',
    path: '/stickers/{code}/link',
    operationId: 'linkSticker',
    summary: 'Link an unlinked sticker to a court',
    access: 'player',
    params: stickerParamsSchema,
    body: stickerLinkSchema,
    response: stickerSchema,
    isIdempotent: true,
    problems: {
      404: ['unknown_code', 'not_found'],
      409: ['sticker_already_linked'],
      422: ['location_hidden', 'position_required', 'position_inaccurate', 'distance_exceeded'],
    },
    handle: ({context, session, params, body, idempotencyKey}) =>
      linkSticker(context, {userId: session.userId, idempotencyKey}, params.code, body),
  }),
  defineRoute({
    method: 'get',
    path: '/sticker-requests',
    operationId: 'listStickerRequests',
    summary: "The player's 100 most recent sticker requests, newest first",
    access: 'player',
    response: stickerRequestListSchema,
    handle: ({context, session}) => listOwnRequests(context, session.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/sticker-requests',
    operationId: 'createStickerRequest',
    summary: 'Request free stickers by post',
    access: 'player',
    body: newStickerRequestSchema,
    response: stickerRequestSchema,
    status: 201,
    isIdempotent: true,
    problems: {429: ['too_many_sticker_requests']},
    handle: ({context, session, body, idempotencyKey}) =>
      createRequest(context, {userId: session.userId, idempotencyKey}, body),
  }),
];
