import {Router} from 'express';
import type {Context} from '../../context.ts';
import {searchAuditEntries} from '../../modules/operators/auditService.ts';
import {parseListingQuery} from '../input.ts';
import {renderPage} from '../rendering.ts';

export function createAuditLogRouter({database}: Context): Router {
  return Router().get('/audit-log', async (request, response) => {
    const query = parseListingQuery(request);
    renderPage(response, 'auditLog', {query, listing: await searchAuditEntries(database, query)});
  });
}
