import {z} from 'zod';
import {createTextSchema, idSchema, timestampSchema} from '../../http/schemas.ts';
import {MAX_COURT_COUNT} from '../locations/schemas.ts';

const MAX_OPENING_SLOT_COUNT = 7 * 6;

export const localDateSchema = z.iso
  .date()
  .refine(date => date >= '2000-01-01' && date < '2100-01-01', 'Must be in the years 2000 to 2099');
export const localTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
export const reasonSchema = createTextSchema(2, 140);

const clubNameSchema = createTextSchema(2, 80);
const courtLabelSchema = createTextSchema(1, 30);

const openingSlotSchema = z
  .object({
    weekday: z.int().min(0).max(6).meta({description: '0 is Sunday.'}),
    start: localTimeSchema,
    end: localTimeSchema,
  })
  .refine(({start, end}) => start < end, {path: ['end'], message: 'Must be later than start'})
  .meta({id: 'OpeningSlot'});

const blockedDatesSchema = z
  .object({
    id: idSchema,
    firstDate: localDateSchema,
    lastDate: localDateSchema,
    courtIds: z.array(idSchema).nullable(),
    reason: z.string().nullable(),
  })
  .meta({id: 'BlockedDates'});

const clubCourtSchema = z
  .object({id: idSchema, label: z.string(), reservable: z.boolean(), isArchived: z.boolean()})
  .meta({id: 'ClubCourt'});

export const clubSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    locationId: idSchema,
    usesReservations: z.boolean(),
    needsSetup: z.boolean(),
  })
  .meta({id: 'ClubSummary'});

export const clubSchema = z
  .object({
    ...clubSummarySchema.shape,
    isLocationHidden: z.boolean(),
    slotMinutes: z.int(),
    timeZone: z.string(),
    today: localDateSchema.meta({description: "The current date in the club's time zone."}),
    courts: z.array(clubCourtSchema),
    openingSlots: z.array(openingSlotSchema),
    blockedDates: z.array(blockedDatesSchema),
  })
  .meta({id: 'Club'});

const fingerprintSchema = z
  .string()
  .max(100)
  .meta({description: 'From the reservations_affected problem that the board saw.'});

const decisionSchema = z
  .discriminatedUnion('action', [
    z.object({action: z.literal('keep'), fingerprint: fingerprintSchema}),
    z.object({action: z.literal('cancel'), fingerprint: fingerprintSchema, reason: reasonSchema}),
  ])
  .meta({id: 'ReservationDecision'});

const changeSchema = z.object({decision: decisionSchema.optional()});

export const clubUpdateSchema = changeSchema
  .extend({
    name: clubNameSchema.optional(),
    usesReservations: z.boolean().optional(),
    slotMinutes: z.int().min(30).max(120).optional(),
    needsSetup: z.literal(false).optional(),
    openingSlots: z
      .array(openingSlotSchema)
      .max(MAX_OPENING_SLOT_COUNT)
      .optional()
      .meta({description: 'Replaces the whole week.'}),
  })
  .meta({id: 'ClubUpdate'});

export const newClubCourtSchema = z
  .object({label: courtLabelSchema, reservable: z.boolean()})
  .meta({id: 'NewClubCourt'});

export const clubCourtUpdateSchema = changeSchema
  .extend({
    label: courtLabelSchema.optional(),
    reservable: z.boolean().optional(),
    isArchived: z.boolean().optional(),
  })
  .meta({id: 'ClubCourtUpdate'});

export const newBlockedDatesSchema = changeSchema
  .extend({
    firstDate: localDateSchema,
    lastDate: localDateSchema,
    courtIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_COURT_COUNT)
      .nullable()
      .meta({description: 'Null blocks every court.'}),
    reason: createTextSchema(0, 60).optional(),
  })
  .refine(({firstDate, lastDate}) => firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'Must not be before firstDate',
  })
  .meta({id: 'NewBlockedDates'});

export const newAccessRequestSchema = z
  .object({locationId: idSchema, clubName: clubNameSchema, role: createTextSchema(2, 40)})
  .meta({id: 'NewAccessRequest'});

export const accessRequestSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    locationName: z.string(),
    clubName: z.string(),
    role: z.string(),
    status: z.enum(['open', 'granted', 'refused', 'revoked']),
    createdAt: timestampSchema,
  })
  .meta({id: 'AccessRequest'});

export type OpeningSlot = z.infer<typeof openingSlotSchema>;
export type BlockedDates = z.infer<typeof blockedDatesSchema>;
export type ClubCourt = z.infer<typeof clubCourtSchema>;
export type Club = z.infer<typeof clubSchema>;
export type ReservationDecision = z.infer<typeof decisionSchema>;
export type ClubUpdate = z.infer<typeof clubUpdateSchema>;
export type NewClubCourt = z.infer<typeof newClubCourtSchema>;
export type ClubCourtUpdate = z.infer<typeof clubCourtUpdateSchema>;
export type NewBlockedDates = z.infer<typeof newBlockedDatesSchema>;
export type NewAccessRequest = z.infer<typeof newAccessRequestSchema>;
export type AccessRequest = z.infer<typeof accessRequestSchema>;
