import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery, type Executor} from '../../db/database.ts';
import {buildJsonObject, formatTimestamp} from '../../db/json.ts';
import type {Buzz} from './schemas.ts';
import {buzzes, buzzRecipients} from './tables.ts';

const OPEN_AFTER_PROPOSED_TIME = sql`interval '30 minutes'`;
const OPEN_WITHOUT_PROPOSED_TIME = sql`interval '12 hours'`;

const viewerId = sql.placeholder('viewerId');
const isOwn = sql`${buzzes.senderId} = ${viewerId}`;

/** Joins the viewer's row of `buzzRecipients`, which `buzzJson` reads. */
export const isViewerRecipient = and(
  eq(buzzRecipients.buzzId, buzzes.id),
  eq(buzzRecipients.userId, viewerId),
);

/** A row of `buzzes` as the player of the placeholder `viewerId` sees it. */
export const buzzJson = buildJsonObject<Buzz>({
  type: sql`'buzz'`,
  id: buzzes.id,
  sender: sql`(
    SELECT sender FROM (
      SELECT id, coalesce(display_name, '') AS "displayName" FROM users WHERE id = ${buzzes.senderId}
    ) sender)`,
  group: sql`(SELECT item FROM (SELECT id, name FROM groups WHERE id = ${buzzes.groupId}) item)`,
  location: sql`(SELECT item FROM (SELECT id, name FROM locations WHERE id = ${buzzes.locationId}) item)`,
  proposedAt: formatTimestamp(buzzes.proposedAt),
  message: buzzes.message,
  createdAt: formatTimestamp(buzzes.createdAt),
  expiresAt: formatTimestamp(
    sql`coalesce(${buzzes.proposedAt} + ${OPEN_AFTER_PROPOSED_TIME}, ${buzzes.createdAt} + ${OPEN_WITHOUT_PROPOSED_TIME})`,
  ),
  isOwn,
  isUnread: sql`${buzzRecipients.userId} IS NOT NULL AND ${buzzRecipients.readAt} IS NULL`,
  ownReply: buzzRecipients.reply,
  recipients: sql`ARRAY(
    SELECT recipient FROM (
      SELECT users.id, coalesce(display_name, '') AS "displayName", reply
      FROM buzz_recipients other JOIN users ON users.id = other.user_id
      WHERE other.buzz_id = ${buzzes.id} AND (${isOwn} OR (reply = 'join' AND users.id <> ${viewerId}))
      ORDER BY search_name
    ) recipient)`,
});

const getBuzzQuery = definePreparedQuery(executor =>
  executor
    .select({buzz: buzzJson})
    .from(buzzes)
    .leftJoin(buzzRecipients, isViewerRecipient)
    .where(
      sql`${buzzes.id} = ${sql.placeholder('buzzId')} AND (${isOwn} OR ${buzzRecipients.userId} IS NOT NULL)`,
    )
    .prepare('find_buzz'),
);

/** Undefined unless `userId` sent or received the Buzz. */
export async function findBuzz(
  executor: Executor,
  userId: string,
  buzzId: string,
): Promise<Buzz | undefined> {
  const [row] = await getBuzzQuery(executor).execute({viewerId: userId, buzzId});
  return row?.buzz;
}
