import {Router} from 'express';
import type {Context} from '../../context.ts';
import {ProblemError} from '../../http/problem.ts';
import {generateToken} from '../../modules/auth/hashing.ts';
import {codeSchema, emailSchema} from '../../modules/auth/schemas.ts';
import {
  sendOperatorCode,
  signInOperator,
  signOutOperator,
} from '../../modules/operators/sessionService.ts';
import {readFormValues} from '../input.ts';
import {BASE_PATH, renderPage} from '../rendering.ts';
import {readToken, verifyCsrfToken, writeToken} from '../session.ts';

const CODE_ERRORS: Record<string, string> = {
  code_invalid: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong attempts. Ask for a new code.',
};

function describeDelay(seconds: number): string {
  return seconds < 60 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
}

export function createSignInRouter(context: Context): Router {
  const router = Router();

  router.get('/sign-in', (request, response) => {
    if (response.locals.operatorEmail) {
      response.redirect(303, BASE_PATH);
      return;
    }
    if (!readToken(request)) {
      writeToken(context, response, generateToken());
    }
    renderPage(response, 'signIn');
  });

  router.post('/sign-in', verifyCsrfToken, async (request, response) => {
    const email = emailSchema.safeParse(request.body.email).data;
    if (!email) {
      renderPage(response.status(400), 'signIn', {
        values: readFormValues(request),
        errors: {email: 'Enter an e-mail address.'},
      });
      return;
    }
    try {
      await sendOperatorCode(context, email, request.ip ?? '');
      renderPage(response, 'verifyCode', {values: {email}});
    } catch (error) {
      if (!(error instanceof ProblemError) || !error.extensions.retryAfterSeconds) {
        throw error;
      }
      const delay = describeDelay(error.extensions.retryAfterSeconds);
      renderPage(response.status(429), 'verifyCode', {
        values: {email},
        errors: {code: `Enter the last code, or ask for a new one in ${delay}.`},
      });
    }
  });

  router.post('/verify', verifyCsrfToken, async (request, response) => {
    const email = emailSchema.safeParse(request.body.email).data;
    const code = codeSchema.safeParse(request.body.code).data;
    const renderCodeError = (status: number, message: string | undefined) =>
      renderPage(response.status(status), 'verifyCode', {
        values: readFormValues(request),
        errors: {code: message},
      });
    if (!email || !code) {
      renderCodeError(400, 'Enter the six digits from the e-mail.');
      return;
    }
    try {
      writeToken(context, response, await signInOperator(context, email, code));
      response.redirect(303, BASE_PATH);
    } catch (error) {
      if (!(error instanceof ProblemError)) {
        throw error;
      }
      renderCodeError(error.status, CODE_ERRORS[error.code]);
    }
  });

  router.post('/sign-out', verifyCsrfToken, async (request, response) => {
    await signOutOperator(context, readToken(request) ?? '');
    writeToken(context, response, generateToken());
    response.redirect(303, `${BASE_PATH}/sign-in`);
  });

  return router;
}
