import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema, idSchema} from '../../http/schemas.ts';
import {getAvailability} from './availabilityService.ts';
import {cancelReservationAsBoard, getClubDay} from './boardService.ts';
import {
  availabilitySchema,
  boardCancellationSchema,
  clubDaySchema,
  currentReservationSchema,
  dateQuerySchema,
  newReservationSchema,
  reservationSchema,
  reservationsQuerySchema,
} from './schemas.ts';
import {
  cancelOwnReservation,
  createReservation,
  findCurrentReservation,
  listReservations,
} from './service.ts';

const AVAILABILITY_PROBLEMS = ['location_hidden', 'reservations_disabled', 'date_out_of_range'];

export const reservationRoutes = [
  defineRoute({
    method: 'get',
    path: '/locations/{id}/availability',
    operationId: 'getAvailability',
    summary: "One day's slots for each reservable court",
    access: 'player',
    params: idParamsSchema,
    query: dateQuerySchema,
    response: availabilitySchema,
    problems: {422: AVAILABILITY_PROBLEMS},
    handle: ({context, session, params, query}) =>
      getAvailability(context, session.userId, params.id, query.date),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations',
    operationId: 'createReservation',
    summary: 'Book a slot',
    access: 'player',
    isIdempotent: true,
    body: newReservationSchema,
    response: reservationSchema,
    status: 201,
    problems: {
      404: ['not_found'],
      409: ['slot_taken'],
      422: [
        ...AVAILABILITY_PROBLEMS,
        'slot_started',
        'court_not_reservable',
        'date_blocked',
        'slot_unavailable',
        'reservation_limit_reached',
      ],
    },
    handle: ({context, session, body, idempotencyKey}) =>
      createReservation(context, session.userId, body, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations',
    operationId: 'listReservations',
    summary: "The player's upcoming or past reservations",
    access: 'player',
    query: reservationsQuerySchema,
    response: createPageSchema(reservationSchema),
    handle: ({context, session, query}) => listReservations(context, session.userId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations/{id}/cancel',
    operationId: 'cancelReservation',
    summary: 'Cancel an own reservation',
    access: 'owner',
    params: idParamsSchema,
    response: reservationSchema,
    problems: {404: ['not_found'], 422: ['cancellation_closed']},
    handle: ({context, session, params}) =>
      cancelOwnReservation(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/courts/{id}/current-reservation',
    operationId: 'getCurrentReservation',
    summary: 'Whether a court is reserved now',
    access: 'player',
    params: idParamsSchema,
    response: currentReservationSchema,
    handle: async ({context, session, params}) => ({
      reservation: await findCurrentReservation(context, session.userId, params.id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/{id}/day',
    operationId: 'getClubDay',
    summary: "One day's courts and reservations, with who booked",
    access: 'board',
    params: idParamsSchema,
    query: dateQuerySchema,
    response: clubDaySchema,
    problems: {403: ['forbidden'], 404: ['not_found']},
    handle: ({context, session: {userId}, params, query}) =>
      getClubDay(context, {userId, clubId: params.id}, query.date),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs/{id}/reservations/{reservationId}/cancel',
    operationId: 'cancelClubReservation',
    summary: "Cancel a player's reservation, with a reason",
    access: 'board',
    params: idParamsSchema.extend({reservationId: idSchema}),
    body: boardCancellationSchema,
    problems: {403: ['forbidden'], 404: ['not_found'], 422: ['reservation_ended']},
    handle: ({context, session: {userId}, params, body}) =>
      cancelReservationAsBoard(
        context,
        {userId, clubId: params.id},
        params.reservationId,
        body.reason,
      ),
  }),
];
