import {addHours} from 'date-fns/addHours';
import type {Context} from '../../context.ts';
import {ProblemError} from '../../http/problem.ts';
import type {Mailer} from '../../mail/mailer.ts';
import {consumeCode, sendCode} from '../auth/codeService.ts';
import {generateToken, hashToken} from '../auth/hashing.ts';
import * as queries from './sessionQueries.ts';

const SESSION_LIFETIME_HOURS = 12;

function isOperator({config}: Context, email: string): boolean {
  return config.operatorEmails.includes(email);
}

/**
 * Issues a code for any address but mails it to staff only, without waiting for SMTP.
 * The rate limits, the response time and the replies to a wrong code are then the same for every address.
 */
export function sendOperatorCode(
  context: Context,
  email: string,
  ipAddress: string,
): Promise<void> {
  const mailer: Mailer = {
    async send(mail) {
      if (isOperator(context, email)) {
        context.mailer
          .send(mail)
          .catch(error => context.logger.error({error}, 'Sending an operator code failed'));
      }
    },
  };
  return sendCode({...context, mailer}, {audience: 'operator', email, language: 'en', ipAddress});
}

/** Returns the new session's token. */
export async function signInOperator(
  context: Context,
  email: string,
  code: string,
): Promise<string> {
  await consumeCode(context, {audience: 'operator', email}, code);
  if (!isOperator(context, email)) {
    throw new ProblemError(422, 'code_invalid', 'The code does not match');
  }
  const token = generateToken();
  await queries.insertSession(context.database, {
    tokenHash: hashToken(token),
    email,
    expiresAt: addHours(context.clock.now(), SESSION_LIFETIME_HOURS),
  });
  return token;
}

/** Undefined unless `token` has a current session whose address is still in OPERATOR_EMAILS. */
export async function findOperatorEmail(
  context: Context,
  token: string,
): Promise<string | undefined> {
  const email = await queries.findSessionEmail(
    context.database,
    hashToken(token),
    context.clock.now(),
  );
  return email !== undefined && isOperator(context, email) ? email : undefined;
}

export function signOutOperator({database}: Context, token: string): Promise<void> {
  return queries.deleteSession(database, hashToken(token));
}

export function deleteExpiredOperatorSessions({database, clock}: Context): Promise<void> {
  return queries.deleteExpiredSessions(database, clock.now());
}
