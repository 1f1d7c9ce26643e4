import {z} from 'zod';

export const problemSchema = z
  .looseObject({
    title: z.string(),
    status: z.int(),
    code: z.string().meta({description: 'Stable identifier that the app translates.'}),
    detail: z.string(),
    errors: z.array(z.object({field: z.string(), message: z.string()})).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({id: 'Problem'});

/** A refusal that reaches the client as RFC 9457 problem details. `extensions` become top-level members. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Record<string, unknown> & {retryAfterSeconds?: number} = {},
  ) {
    super(detail);
  }
}

/** Returns the parsed input, or throws a 400 that lists the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const errors = result.error.issues
    .slice(0, 20)
    .map(issue => ({field: issue.path.join('.'), message: issue.message}));
  const detail = errors.map(({field, message}) => `${field || 'input'}: ${message}`).join('; ');
  throw new ProblemError(400, 'invalid_request', detail, {errors});
}

export function createRateLimitError(
  code: string,
  detail: string,
  now: Date,
  retryAt: Date,
): ProblemError {
  const retryAfterSeconds = Math.max(1, Math.ceil((retryAt.getTime() - now.getTime()) / 1000));
  return new ProblemError(429, code, detail, {retryAfterSeconds, retryAt: retryAt.toISOString()});
}
