import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../serverModule.ts';
import {subscribeToPushEvents} from './pushGateway.ts';
import {pushMessageSchema, pushTokenSchema} from './schemas.ts';

export const pushModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'put',
      path: '/me/push-token',
      operationId: 'registerPushToken',
      summary: "Register the device's push token for this session",
      access: 'player',
      body: pushTokenSchema,
      handle: ({context, session, body}) =>
        context.pushGateway.register({sessionId: session.id, value: body.token}),
    }),
  ],
  socketMessageSchemas: [pushMessageSchema],
  start: subscribeToPushEvents,
};
