import {Router} from 'express';
import type {Context} from '../../context.ts';
import type {Executor} from '../../db/database.ts';
import {filterListing} from '../../db/listing.ts';
import {
  grantAccessRequest,
  listAccessRequests,
  listBoardMembers,
  refuseAccessRequest,
  revokeBoardAccess,
} from '../../modules/clubs/service.ts';
import {commitChange} from '../commitChange.ts';
import {parseId, parseTabbedListingQuery} from '../input.ts';
import {renderPage} from '../rendering.ts';

const TABS = ['open', 'granted', 'refused'] as const;

interface AccessRow {
  displayName: string | null;
  email: string;
  clubName: string;
  locationName: string;
  city: string;
}

/** A grant adds the player to the location's existing board, so each request lists that board. */
async function listOpenRequests(executor: Executor) {
  const members = await listBoardMembers(executor);
  return (await listAccessRequests(executor, {status: 'open'})).map(request => ({
    ...request,
    boardMembers: members.filter(({locationId}) => locationId === request.locationId),
  }));
}

function listTabRows(executor: Executor, status: (typeof TABS)[number]): Promise<AccessRow[]> {
  if (status === 'open') {
    return listOpenRequests(executor);
  }
  return status === 'granted' ? listBoardMembers(executor) : listAccessRequests(executor, {status});
}

export function createClubAccessRouter(context: Context): Router {
  const router = Router();

  router.get('/club-access', async (request, response) => {
    const query = parseTabbedListingQuery(request, TABS);
    const listing = filterListing(await listTabRows(context.database, query.status), query, row => [
      row.displayName,
      row.email,
      row.clubName,
      row.locationName,
      row.city,
    ]);
    renderPage(response, 'clubAccess', {query, listing});
  });

  router.post('/club-access/requests/:id/grant', (request, response) => {
    const id = parseId(request.params.id);
    return commitChange(context, response, {
      action: 'club_access_granted',
      subjectId: id,
      apply: transaction => grantAccessRequest(context, transaction, id),
      describe: ({userId, clubId}) => `Player ${userId}, club ${clubId}`,
      nextPath: '/club-access',
    });
  });

  router.post('/club-access/requests/:id/refuse', (request, response) => {
    const id = parseId(request.params.id);
    return commitChange(context, response, {
      action: 'club_access_refused',
      subjectId: id,
      apply: transaction => refuseAccessRequest(context, transaction, id),
      describe: ({userId, locationId}) => `Player ${userId}, location ${locationId}`,
      nextPath: '/club-access',
    });
  });

  router.post('/club-access/clubs/:clubId/members/:userId/revoke', (request, response) => {
    const member = {clubId: parseId(request.params.clubId), userId: parseId(request.params.userId)};
    return commitChange(context, response, {
      action: 'club_access_revoked',
      subjectId: member.clubId,
      apply: transaction => revokeBoardAccess(context, transaction, member),
      describe: () => `Player ${member.userId}`,
      nextPath: '/club-access?status=granted',
    });
  });

  return router;
}
