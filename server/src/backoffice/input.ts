import type {Request} from 'express';
import {z} from 'zod';
import {parseInput, ProblemError} from '../http/problem.ts';
import {createQueryNumberSchema, createTextSchema, idSchema} from '../http/schemas.ts';

const listingQuerySchema = z.object({
  search: createTextSchema(0, 100).default(''),
  page: createQueryNumberSchema(z.int().min(1).max(100_000)).default(1),
});

export function parseListingQuery(request: Request) {
  return parseInput(listingQuerySchema, request.query);
}

/** For a list with a tab for each of `statuses`; the first is the default. */
export function parseTabbedListingQuery<const Status extends string>(
  request: Request,
  statuses: readonly [Status, ...Status[]],
) {
  const {status} = parseInput(z.object({status: z.enum(statuses).optional()}), request.query);
  return {...parseListingQuery(request), status: status ?? statuses[0]};
}

/** The posted fields that hold one text. A repeated or bracketed name gives an array or object, which a template cannot show. */
export function readFormValues(request: Request): Record<string, string> {
  return Object.fromEntries(
    Object.entries(request.body ?? {}).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

export function parseId(text: unknown): string {
  const result = idSchema.safeParse(text);
  if (!result.success) {
    throw new ProblemError(404, 'not_found', 'This page does not exist');
  }
  return result.data;
}
