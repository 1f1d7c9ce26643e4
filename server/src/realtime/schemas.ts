import {z} from 'zod';

export const clientIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The app's heartbeat. React Native does not expose WebSocket ping frames. */
export const pingSchema = z.object({type: z.literal('ping')});

export const refusalSchema = z
  .looseObject({
    type: z.literal('refused'),
    clientId: clientIdSchema.nullable(),
    reason: z.string().meta({
      description:
        'A problem code. After service_unavailable or internal_error, resend the command.',
    }),
    detail: z.string(),
  })
  .meta({id: 'Refusal'});

export const coreMessageSchemas = [
  z.object({type: z.literal('pong')}),
  z
    .object({type: z.literal('resync')})
    .meta({description: 'Events may have been missed; reload live data.'}),
  refusalSchema,
];
