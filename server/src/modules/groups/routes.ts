import {defineRoute} from '../../http/route.ts';
import {createListSchema, idParamsSchema} from '../../http/schemas.ts';
import {
  groupNameSchema,
  groupSchema,
  memberIdsSchema,
  memberParamsSchema,
  newGroupSchema,
} from './schemas.ts';
import * as service from './service.ts';

const OWNER_PROBLEMS = {403: ['forbidden'], 404: ['not_found']};

export const groupRoutes = [
  defineRoute({
    method: 'get',
    path: '/groups',
    operationId: 'listGroups',
    summary: 'The groups of which the player is a member',
    access: 'player',
    response: createListSchema(groupSchema),
    handle: async ({context, session}) => ({
      items: await service.listGroups(context.database, session.userId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/groups',
    operationId: 'createGroup',
    summary: 'Create a group of friends',
    access: 'player',
    body: newGroupSchema,
    response: groupSchema,
    status: 201,
    isIdempotent: true,
    problems: {422: ['not_a_friend', 'group_full', 'group_limit_reached']},
    handle: ({context, session, body, idempotencyKey}) =>
      service.createGroup(context, session.userId, body, idempotencyKey),
  }),
  defineRoute({
    method: 'patch',
    path: '/groups/{id}',
    operationId: 'renameGroup',
    summary: 'Rename a group',
    access: 'owner',
    params: idParamsSchema,
    body: groupNameSchema,
    problems: OWNER_PROBLEMS,
    handle: ({context, session, params, body}) =>
      service.renameGroup(context, session.userId, params.id, body.name),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/{id}',
    operationId: 'deleteGroup',
    summary: 'Delete a group',
    access: 'owner',
    params: idParamsSchema,
    problems: OWNER_PROBLEMS,
    handle: ({context, session, params}) => service.deleteGroup(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/{id}/members',
    operationId: 'addGroupMembers',
    summary: "Add the owner's friends to a group",
    access: 'owner',
    params: idParamsSchema,
    body: memberIdsSchema,
    problems: {...OWNER_PROBLEMS, 422: ['not_a_friend', 'group_full']},
    handle: ({context, session, params, body}) =>
      service.addMembers(context, session.userId, params.id, body.memberIds),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/{id}/members/{userId}',
    operationId: 'removeGroupMember',
    summary: 'Remove a member, or leave the group',
    access: 'owner',
    params: memberParamsSchema,
    problems: OWNER_PROBLEMS,
    handle: ({context, session, params}) =>
      service.removeMember(context, session.userId, params.id, params.userId),
  }),
];
