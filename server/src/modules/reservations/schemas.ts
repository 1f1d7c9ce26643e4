import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idSchema, timestampSchema} from '../../http/schemas.ts';
import {localDateSchema, localTimeSchema, reasonSchema} from '../clubs/schemas.ts';

const localTimeFields = {startTime: localTimeSchema, endTime: localTimeSchema};
const intervalFields = {start: timestampSchema, end: timestampSchema};

export const dateQuerySchema = z.object({
  date: localDateSchema
    .optional()
    .meta({description: "In the club's time zone; today by default."}),
});

const slotSchema = z
  .object({...intervalFields, ...localTimeFields, isCancellable: z.boolean()})
  .meta({id: 'Slot'});

const courtAvailabilitySchema = z
  .object({
    id: idSchema,
    label: z.string(),
    isBlocked: z.boolean(),
    takenSlotIndexes: z.array(z.int()),
    ownSlotIndexes: z.array(z.int()).meta({description: 'The taken slots that the player booked.'}),
  })
  .meta({id: 'CourtAvailability'});

const nextFreeSlotSchema = z
  .object({
    date: localDateSchema,
    courtId: idSchema,
    start: timestampSchema,
    startTime: localTimeSchema,
  })
  .meta({id: 'NextFreeSlot'});

export const availabilitySchema = z
  .object({
    clubName: z.string(),
    slotMinutes: z.int(),
    days: z
      .array(z.object({date: localDateSchema, isOpen: z.boolean()}))
      .meta({description: 'Every bookable date, from today.'}),
    date: localDateSchema,
    status: z.enum(['available', 'closed', 'blocked', 'full', 'ended']),
    blockReason: z.string().nullable(),
    slots: z.array(slotSchema).meta({description: 'The slots that have not started.'}),
    courts: z.array(courtAvailabilitySchema),
    nextFreeSlot: z
      .union([nextFreeSlotSchema, z.null()])
      .meta({description: 'Set only when date has no free slot.'}),
    isLimitReached: z.boolean(),
  })
  .meta({id: 'Availability'});

export const newReservationSchema = z
  .object({courtId: idSchema, ...intervalFields})
  .meta({id: 'NewReservation'});

export const reservationSchema = z
  .object({
    id: idSchema,
    courtId: idSchema,
    courtLabel: z.string(),
    clubName: z.string(),
    location: z.object({
      id: idSchema,
      name: z.string(),
      address: z.string(),
      city: z.string(),
      lat: z.number(),
      lon: z.number(),
    }),
    ...intervalFields,
    date: localDateSchema,
    ...localTimeFields,
    status: z.enum(['booked', 'cancelled']),
    cancelledBy: z.enum(['player', 'board', 'operator']).nullable(),
    cancellationReason: z.string().nullable(),
    isCancellable: z.boolean(),
  })
  .meta({id: 'Reservation'});

export const reservationsQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});

export const currentReservationSchema = z.object({
  reservation: z.object({end: timestampSchema, isOwn: z.boolean()}).nullable(),
});

const clubReservationSchema = z
  .object({
    id: idSchema,
    courtId: idSchema,
    courtLabel: z.string(),
    displayName: z.string().nullable(),
    date: localDateSchema,
    ...localTimeFields,
    hasEnded: z.boolean(),
  })
  .meta({id: 'ClubReservation'});

export const clubDaySchema = z
  .object({
    date: localDateSchema,
    slots: z.array(z.object(localTimeFields)),
    courts: z.array(
      z.object({
        id: idSchema,
        label: z.string(),
        status: z.enum(['reservable', 'blocked', 'unreservable']),
      }),
    ),
    reservations: z.array(clubReservationSchema),
  })
  .meta({id: 'ClubDay'});

export const boardCancellationSchema = z
  .object({reason: reasonSchema})
  .meta({id: 'BoardCancellation'});

export type Availability = z.infer<typeof availabilitySchema>;
export type NewReservation = z.infer<typeof newReservationSchema>;
export type Reservation = z.infer<typeof reservationSchema>;
export type ReservationsQuery = z.infer<typeof reservationsQuerySchema>;
export type ClubReservation = z.infer<typeof clubReservationSchema>;
export type ClubDay = z.infer<typeof clubDaySchema>;
