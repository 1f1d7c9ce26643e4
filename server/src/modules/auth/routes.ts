import {defineRoute} from '../../http/route.ts';
import {sendCode} from './codeService.ts';
import {codeRequestSchema, codeVerificationSchema, signInResultSchema} from './schemas.ts';
import {signIn, signOut} from './sessionService.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestCode',
    summary: 'Send a six-digit sign-in code by e-mail',
    access: 'anonymous',
    body: codeRequestSchema,
    problems: {429: ['too_many_code_requests'], 503: ['mail_unavailable']},
    handle: ({context, body, request}) =>
      sendCode(context, {
        audience: 'player',
        email: body.email,
        language: body.language ?? 'en',
        ipAddress: request.ip ?? '',
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a code for a session token; the first sign-in creates the account',
    access: 'anonymous',
    body: codeVerificationSchema,
    response: signInResultSchema,
    problems: {422: ['code_invalid', 'code_expired', 'code_attempts_exceeded']},
    handle: ({context, body}) => signIn(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke this session and close its sockets',
    access: 'player',
    handle: ({context, session}) => signOut(context, session),
  }),
];
