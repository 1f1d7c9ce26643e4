import type {Response} from 'express';
import type {Context} from '../context.ts';
import {applyAuditedChange, type AuditedChange} from '../modules/operators/auditService.ts';
import {BASE_PATH} from './rendering.ts';

/** Applies the change in the signed-in operator's name, then shows the page at `nextPath` with a confirmation. */
export async function commitChange<Result>(
  context: Context,
  response: Response,
  {nextPath, ...change}: AuditedChange<Result> & {nextPath: string},
): Promise<void> {
  await applyAuditedChange(context, response.locals.operatorEmail, change);
  const separator = nextPath.includes('?') ? '&' : '?';
  response.redirect(303, `${BASE_PATH}${nextPath}${separator}completed=${change.action}`);
}
