import {defineRoute} from '../../http/route.ts';
import {createListSchema, idParamsSchema, idSchema} from '../../http/schemas.ts';
import {
  createBlockedDates,
  createClubCourt,
  deleteBlockedDates,
  getClub,
  updateClub,
  updateClubCourt,
} from './dashboardService.ts';
import {
  accessRequestSchema,
  clubCourtUpdateSchema,
  clubSchema,
  clubSummarySchema,
  clubUpdateSchema,
  newAccessRequestSchema,
  newBlockedDatesSchema,
  newClubCourtSchema,
} from './schemas.ts';
import {createAccessRequest, listManagedClubs, listOwnAccessRequests} from './service.ts';

const BOARD_PROBLEMS = {403: ['forbidden'], 404: ['not_found']};

export const clubRoutes = [
  defineRoute({
    method: 'get',
    path: '/access-requests',
    operationId: 'listAccessRequests',
    summary: "The player's requests for board access, newest first",
    access: 'player',
    response: createListSchema(accessRequestSchema),
    handle: async ({context, session}) => ({
      items: await listOwnAccessRequests(context.database, session.userId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/access-requests',
    operationId: 'createAccessRequest',
    summary: 'Ask the operator for board access to the club at a location',
    access: 'player',
    isIdempotent: true,
    body: newAccessRequestSchema,
    response: accessRequestSchema,
    status: 201,
    problems: {
      404: ['not_found'],
      409: ['already_board_member', 'access_already_requested'],
      422: ['location_hidden', 'access_request_limit_reached'],
    },
    handle: ({context, session, body, idempotencyKey}) =>
      createAccessRequest(context, session.userId, body, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs',
    operationId: 'listManagedClubs',
    summary: 'The clubs that the player manages',
    access: 'player',
    response: createListSchema(clubSummarySchema),
    handle: async ({context, session}) => ({
      items: await listManagedClubs(context.database, session.userId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/{id}',
    operationId: 'getClub',
    summary: "A club's settings, courts, opening hours and blocked dates",
    access: 'board',
    params: idParamsSchema,
    response: clubSchema,
    problems: BOARD_PROBLEMS,
    handle: ({context, session: {userId}, params}) => getClub(context, {userId, clubId: params.id}),
  }),
  defineRoute({
    method: 'patch',
    path: '/clubs/{id}',
    operationId: 'updateClub',
    summary: 'Change the settings or opening hours',
    access: 'board',
    params: idParamsSchema,
    body: clubUpdateSchema,
    response: clubSchema,
    problems: {...BOARD_PROBLEMS, 409: ['reservations_affected'], 422: ['opening_hours_overlap']},
    handle: ({context, session: {userId}, params, body}) =>
      updateClub(context, {userId, clubId: params.id}, body),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs/{id}/courts',
    operationId: 'createClubCourt',
    summary: 'Add a court',
    access: 'board',
    isIdempotent: true,
    params: idParamsSchema,
    body: newClubCourtSchema,
    response: clubSchema,
    status: 201,
    problems: {...BOARD_PROBLEMS, 409: ['court_label_taken'], 422: ['court_count_out_of_range']},
    handle: ({context, session: {userId}, params, body, idempotencyKey}) =>
      createClubCourt(context, {userId, clubId: params.id}, body, idempotencyKey),
  }),
  defineRoute({
    method: 'patch',
    path: '/clubs/{id}/courts/{courtId}',
    operationId: 'updateClubCourt',
    summary: 'Rename, archive or restore a court, or set whether it is reservable',
    access: 'board',
    params: idParamsSchema.extend({courtId: idSchema}),
    body: clubCourtUpdateSchema,
    response: clubSchema,
    problems: {
      ...BOARD_PROBLEMS,
      409: ['reservations_affected', 'court_label_taken'],
      422: ['court_count_out_of_range'],
    },
    handle: ({context, session: {userId}, params, body}) =>
      updateClubCourt(context, {userId, clubId: params.id}, params.courtId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs/{id}/blocked-dates',
    operationId: 'createBlockedDates',
    summary: 'Block a range of dates, for all courts or some',
    access: 'board',
    isIdempotent: true,
    params: idParamsSchema,
    body: newBlockedDatesSchema,
    response: clubSchema,
    status: 201,
    problems: {
      ...BOARD_PROBLEMS,
      409: ['reservations_affected'],
      422: ['date_in_past', 'block_limit_reached'],
    },
    handle: ({context, session: {userId}, params, body, idempotencyKey}) =>
      createBlockedDates(context, {userId, clubId: params.id}, body, idempotencyKey),
  }),
  defineRoute({
    method: 'delete',
    path: '/clubs/{id}/blocked-dates/{blockId}',
    operationId: 'deleteBlockedDates',
    summary: 'Remove a block',
    access: 'board',
    params: idParamsSchema.extend({blockId: idSchema}),
    response: clubSchema,
    problems: BOARD_PROBLEMS,
    handle: ({context, session: {userId}, params}) =>
      deleteBlockedDates(context, {userId, clubId: params.id}, params.blockId),
  }),
];
