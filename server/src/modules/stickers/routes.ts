import {defineRoute} from '../../http/route.ts';
import {stickerParamsSchema, stickerSchema} from './schemas.ts';
import {getSticker} from './stickerService.ts';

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
];
