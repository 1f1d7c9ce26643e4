import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import type {Language} from '../../http/schemas.ts';
import * as queries from './queries.ts';
import type {User, UserUpdate} from './schemas.ts';
import type {UserRow} from './tables.ts';

export {retainExistingUserIds} from './queries.ts';

function serializeUser(row: UserRow | undefined): User {
  if (!row) {
    throw new ProblemError(401, 'unauthorized', 'The account no longer exists');
  }
  const {searchName, createdAt, ...fields} = row;
  return {...fields, createdAt: createdAt.toISOString()};
}

/** For jobs, which may run after the account was deleted. */
export async function findUser(executor: Executor, userId: string): Promise<User | undefined> {
  const row = await queries.findUser(executor, userId);
  return row && serializeUser(row);
}

export async function getUser(executor: Executor, userId: string): Promise<User> {
  return serializeUser(await queries.findUser(executor, userId));
}

/** Serializes one player's transactions, so that a per-player limit holds under concurrent requests. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  return serializeUser(await queries.findAndLockUser(transaction, userId));
}

export async function findOrCreateUser(
  executor: Executor,
  user: {email: string; language?: Language; createdAt: Date},
): Promise<User> {
  return serializeUser(await queries.upsertUser(executor, user));
}

export async function updateUser(
  {database}: Context,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  if (Object.keys(update).length > 0) {
    await queries.updateUserRow(database, userId, update);
  }
  return getUser(database, userId);
}
