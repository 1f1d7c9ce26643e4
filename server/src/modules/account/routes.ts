import {defineRoute} from '../../http/route.ts';
import {accountExportSchema} from './schemas.ts';
import {deleteAccount, exportAccount} from './service.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportAccount',
    summary: "The player's stored data",
    access: 'player',
    response: accountExportSchema,
    handle: ({context, session}) => exportAccount(context, session.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the account; past games and registered locations stay without the player',
    access: 'player',
    handle: ({context, session}) => deleteAccount(context, session.userId),
  }),
];
