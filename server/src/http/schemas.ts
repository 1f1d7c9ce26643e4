import {z} from 'zod';

export const MAX_PAGE_SIZE = 100;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const timestampSchema = z.iso.datetime();
export const languageSchema = z.enum(['en', 'nl', 'fr']).meta({id: 'Language'});
export const countryCodeSchema = z.enum(['NL', 'BE']).meta({id: 'CountryCode'});
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export type Language = z.infer<typeof languageSchema>;
export type CountryCode = z.infer<typeof countryCodeSchema>;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[\w-]{1,100}$/)
    .optional(),
});

/** Control characters, which PostgreSQL may refuse, unpaired surrogates and text direction overrides. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E]/u;

/**
 * Text that a person typed: composed (NFC), trimmed, with runs of white space collapsed to one space.
 * Lengths count code points, as JSON Schema and PostgreSQL do.
 */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .overwrite(text => text.normalize().replace(/\s+/g, ' ').trim())
    .refine(text => !FORBIDDEN_CHARACTER_PATTERN.test(text), 'Must not contain control characters')
    .refine(text => {
      const length = [...text].length;
      return length >= minLength && length <= maxLength;
    }, `Must have ${minLength} to ${maxLength} characters`)
    .meta({minLength, maxLength});
}

/** A number in a query string. Unlike `z.coerce.number()`, it refuses an empty string. */
export function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const queryBooleanSchema = z.preprocess(
  value => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema)});
}
