import type {CookieOptions, Request, RequestHandler, Response} from 'express';
import type {Context} from '../context.ts';
import {ProblemError} from '../http/problem.ts';
import {calculateKeyedHash, isEqualSecret} from '../modules/auth/hashing.ts';
import {findOperatorEmail} from '../modules/operators/sessionService.ts';
import {readFormValues} from './input.ts';
import {BASE_PATH} from './rendering.ts';

/** Holds a random token: before sign-in only the basis of the CSRF token, afterwards also the session's. */
const COOKIE_NAME = 'backoffice_session';

function getCookieOptions({config}: Context): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
    path: BASE_PATH,
  };
}

function calculateCsrfToken({config}: Context, token: string): string {
  return calculateKeyedHash(config, 'csrf', token);
}

export function readToken(request: Request): string | undefined {
  const value: unknown = request.cookies[COOKIE_NAME];
  return typeof value === 'string' ? value : undefined;
}

export function writeToken(context: Context, response: Response, token: string): void {
  response.cookie(COOKIE_NAME, token, getCookieOptions(context));
  response.locals.csrfToken = calculateCsrfToken(context, token);
}

/** Sets the locals `csrfToken` and, for a signed-in operator, `operatorEmail`. */
export function createSessionLoader(context: Context): RequestHandler {
  return async (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    const token = readToken(request);
    if (token) {
      response.locals.csrfToken = calculateCsrfToken(context, token);
      response.locals.operatorEmail = await findOperatorEmail(context, token);
    }
    next();
  };
}

export const requireOperator: RequestHandler = (_request, response, next) => {
  if (response.locals.operatorEmail) {
    next();
  } else {
    response.redirect(303, `${BASE_PATH}/sign-in`);
  }
};

export const verifyCsrfToken: RequestHandler = (request, response, next) => {
  if (request.method === 'POST') {
    const expected = response.locals.csrfToken;
    if (!expected || !isEqualSecret(readFormValues(request).csrfToken ?? '', expected)) {
      throw new ProblemError(
        403,
        'forbidden',
        'This form has expired. Go back, reload the page and try again',
      );
    }
  }
  next();
};
