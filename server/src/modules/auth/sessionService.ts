import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {publishEvent, type Topic} from '../../realtime/eventBus.ts';
import {UNAUTHORIZED_CLOSE_CODE} from '../../realtime/socketRegistry.ts';
import {findOrCreateUser} from '../users/service.ts';
import {consumeCode} from './codeService.ts';
import {generateToken, hashToken} from './hashing.ts';
import type {CodeVerification, SignInResult} from './schemas.ts';
import type {Session} from './sessionCache.ts';
import * as queries from './sessionQueries.ts';

const MAX_IDLE_MS = 180 * millisecondsInDay;
const LAST_USE_RESOLUTION_MS = millisecondsInHour;

/** Without `sessionId`, it covers all of the player's sessions. */
interface Revocation {
  userId: string;
  sessionId?: string;
}

const sessionsRevokedTopic: Topic<Revocation> = {name: 'sessions_revoked'};

/** Returns the new session's bearer token. */
export async function createSession(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await queries.insertSession(executor, {
    userId,
    tokenHash: hashToken(token),
    lastUsedAt: now,
    createdAt: now,
  });
  return token;
}

export async function signIn(
  context: Context,
  {email, code, language}: CodeVerification,
): Promise<SignInResult> {
  await consumeCode(context, {audience: 'player', email}, code);
  const now = context.clock.now();
  return context.database.transaction(async transaction => {
    const user = await findOrCreateUser(transaction, {email, language, createdAt: now});
    return {token: await createSession(transaction, user.id, now), user};
  });
}

async function findSession(context: Context, tokenHash: string) {
  const {database, eventBus, sessionCache} = context;
  const {sessionsByTokenHash, revocationCount} = sessionCache;
  // Without the LISTEN connection, a revocation on another instance would go unnoticed.
  const cachedSession = eventBus.isListening ? sessionsByTokenHash.get(tokenHash) : undefined;
  if (cachedSession) {
    return cachedSession;
  }
  const session = await queries.findSession(database, tokenHash);
  if (sessionCache.revocationCount !== revocationCount) {
    return findSession(context, tokenHash);
  }
  sessionsByTokenHash.set(tokenHash, session);
  return session;
}

export async function authenticate(
  context: Context,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token === undefined ? undefined : await findSession(context, hashToken(token));
  const now = context.clock.now();
  const idleMs = session ? now.getTime() - session.lastUsedAt.getTime() : Infinity;
  if (!session || idleMs >= MAX_IDLE_MS) {
    throw new ProblemError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
  }
  if (idleMs >= LAST_USE_RESOLUTION_MS) {
    session.lastUsedAt = now;
    await queries.updateLastUse(context.database, session.id, now);
    // A socket must not open on a session that was revoked during that write.
    return authenticate(context, authorizationHeader);
  }
  return session;
}

/** Deletes the sessions; after the commit, every instance forgets them and closes their sockets. */
export async function revokeSessions(
  transaction: Transaction,
  revocation: Revocation,
): Promise<void> {
  await queries.deleteSessions(transaction, revocation);
  await publishEvent(transaction, sessionsRevokedTopic, revocation);
}

/** Applies a committed revocation to this instance. Call it before responding, since the event arrives slightly later. */
export function applyRevocation(
  {sessionCache, sockets}: Context,
  {userId, sessionId}: Revocation,
): void {
  const isRevoked = (session: Session) =>
    sessionId ? session.id === sessionId : session.userId === userId;
  sessionCache.revocationCount++;
  for (const [tokenHash, session] of [...sessionCache.sessionsByTokenHash.entries()]) {
    if (isRevoked(session)) {
      sessionCache.sessionsByTokenHash.delete(tokenHash);
    }
  }
  for (const {session, socket} of sockets.listUserConnections(userId)) {
    if (isRevoked(session)) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }
}

export async function signOut(context: Context, session: Session): Promise<void> {
  const revocation = {userId: session.userId, sessionId: session.id};
  await context.database.transaction(transaction => revokeSessions(transaction, revocation));
  applyRevocation(context, revocation);
}

async function applyMissedRevocations({database, sessionCache, sockets}: Context): Promise<void> {
  sessionCache.revocationCount++;
  sessionCache.sessionsByTokenHash.clear();
  const connections = sockets.listConnections();
  const existingIds = new Set(
    await queries.listExistingSessionIds(
      database,
      connections.map(({session}) => session.id),
    ),
  );
  for (const {session, socket} of connections) {
    if (!existingIds.has(session.id)) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }
}

export function subscribeToRevocations(context: Context): void {
  context.eventBus.subscribe(sessionsRevokedTopic, revocation =>
    applyRevocation(context, revocation),
  );
  context.eventBus.onReconnect(() => applyMissedRevocations(context));
}

export function deleteExpiredSessions({database, clock}: Context): Promise<void> {
  return queries.deleteSessionsUnusedSince(database, new Date(clock.now().getTime() - MAX_IDLE_MS));
}
