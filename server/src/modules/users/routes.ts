import {defineRoute} from '../../http/route.ts';
import {userSchema, userUpdateSchema} from './schemas.ts';
import {getUser, updateUser} from './service.ts';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'The signed-in player',
    access: 'player',
    response: userSchema,
    handle: ({context, session}) => getUser(context.database, session.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: 'Change the display name or settings',
    access: 'player',
    body: userUpdateSchema,
    response: userSchema,
    handle: ({context, session, body}) => updateUser(context, session.userId, body),
  }),
];
