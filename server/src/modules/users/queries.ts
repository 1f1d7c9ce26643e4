import {eq, inArray, sql} from 'drizzle-orm';
import {
  definePreparedQuery,
  type Executor,
  getFirstRow,
  type Transaction,
} from '../../db/database.ts';
import type {UserUpdate} from './schemas.ts';
import {type UserRow, users} from './tables.ts';

function selectUser(executor: Executor) {
  return executor
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')));
}

const getUserQuery = definePreparedQuery(executor => selectUser(executor).prepare('find_user'));

export async function findUser(executor: Executor, userId: string): Promise<UserRow | undefined> {
  const [user] = await getUserQuery(executor).execute({userId});
  return user;
}

const getLockQuery = definePreparedQuery(executor =>
  selectUser(executor).for('no key update').prepare('lock_user'),
);

export async function findAndLockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await getLockQuery(transaction).execute({userId});
  return user;
}

export async function upsertUser(
  executor: Executor,
  user: typeof users.$inferInsert,
): Promise<UserRow> {
  return getFirstRow(
    await executor
      .insert(users)
      .values(user)
      .onConflictDoUpdate({target: users.email, set: {language: user.language, email: user.email}})
      .returning(),
  );
}

export async function updateUserRow(
  executor: Executor,
  userId: string,
  update: UserUpdate,
): Promise<void> {
  await executor.update(users).set(update).where(eq(users.id, userId));
}

/** Returns the ids that exist, and keeps those accounts from being deleted until the transaction ends. */
export async function retainExistingUserIds(
  transaction: Transaction,
  userIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .select({id: users.id})
    .from(users)
    .where(inArray(users.id, userIds))
    .for('key share');
  return rows.map(row => row.id);
}
