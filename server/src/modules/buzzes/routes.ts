import {pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {defineSocketCommand} from '../../realtime/socketCommand.ts';
import {getBuzz, markBuzzDelivered, markBuzzRead, replyToBuzz} from './buzzService.ts';
import {countUnreadItems, listInbox, markInboxRead} from './inboxService.ts';
import {
  acknowledgementSchema,
  allowanceSchema,
  buzzReplySchema,
  buzzSchema,
  inboxPageSchema,
  inboxReadSchema,
  newBuzzSchema,
  unreadCountSchema,
} from './schemas.ts';
import {countRemainingBuzzes, sendBuzz} from './sendService.ts';

export const buzzRoutes = [
  defineRoute({
    method: 'post',
    path: '/buzzes',
    operationId: 'sendBuzz',
    summary: 'Send a Buzz to friends or a group',
    access: 'player',
    body: newBuzzSchema,
    response: buzzSchema,
    status: 201,
    isIdempotent: true,
    problems: {
      404: ['not_found'],
      422: [
        'no_recipients',
        'too_many_recipients',
        'recipient_not_allowed',
        'buzz_time_past',
        'buzz_time_too_distant',
        'location_hidden',
      ],
      429: ['buzz_limit_reached'],
    },
    handle: ({context, session, body, idempotencyKey}) =>
      sendBuzz(context, session.userId, body, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/buzzes/allowance',
    operationId: 'getBuzzAllowance',
    summary: 'The number of Buzzes that the player can still send today',
    access: 'player',
    response: allowanceSchema,
    handle: async ({context: {database, clock}, session}) => ({
      remainingCount: await countRemainingBuzzes(database, session.userId, clock.now()),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/buzzes/{id}',
    operationId: 'getBuzz',
    summary: 'A sent or received Buzz',
    access: 'owner',
    params: idParamsSchema,
    response: buzzSchema,
    problems: {404: ['not_found']},
    handle: ({context, session, params}) => getBuzz(context.database, session.userId, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/buzzes/{id}/reply',
    operationId: 'replyToBuzz',
    summary: 'Give or change the reply to a received Buzz',
    access: 'owner',
    params: idParamsSchema,
    body: buzzReplySchema,
    response: buzzSchema,
    problems: {403: ['forbidden'], 404: ['not_found'], 422: ['buzz_expired']},
    handle: ({context, session, params, body}) =>
      replyToBuzz(context, session.userId, params.id, body.reply),
  }),
  defineRoute({
    method: 'post',
    path: '/buzzes/{id}/read',
    operationId: 'markBuzzRead',
    summary: 'Mark one Buzz as read',
    access: 'owner',
    params: idParamsSchema,
    problems: {404: ['not_found']},
    handle: ({context, session, params}) => markBuzzRead(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/inbox',
    operationId: 'listInbox',
    summary: 'Received Buzzes, sent Buzzes and notices, newest first',
    access: 'player',
    query: pageQuerySchema,
    response: inboxPageSchema,
    handle: ({context, session, query}) => listInbox(context, session.userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/inbox/unread-count',
    operationId: 'getUnreadCount',
    summary: 'The number of unread Buzzes and notices',
    access: 'player',
    response: unreadCountSchema,
    handle: async ({context, session}) => ({
      count: await countUnreadItems(context, session.userId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/inbox/read',
    operationId: 'markInboxRead',
    summary: 'Mark the items created up to a time as read',
    access: 'player',
    body: inboxReadSchema,
    handle: ({context, session, body}) =>
      markInboxRead(context, session.userId, new Date(body.until)),
  }),
];

export const acknowledgePushCommand = defineSocketCommand({
  schema: acknowledgementSchema,
  handle: ({context, session, command}) =>
    markBuzzDelivered(context, session.userId, command.buzzId),
});
