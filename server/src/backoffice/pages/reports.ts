import {Router} from 'express';
import type {Context} from '../../context.ts';
import {resolveReport, searchReports} from '../../modules/operators/moderationService.ts';
import {commitChange} from '../commitChange.ts';
import {parseId, parseTabbedListingQuery} from '../input.ts';
import {renderPage} from '../rendering.ts';

export function createReportsRouter(context: Context): Router {
  const router = Router();

  router.get('/reports', async (request, response) => {
    const query = parseTabbedListingQuery(request, ['open', 'resolved']);
    renderPage(response, 'reports', {
      query,
      listing: await searchReports(context.database, query.status, query),
    });
  });

  router.post('/reports/:id/resolve', (request, response) => {
    const id = parseId(request.params.id);
    return commitChange(context, response, {
      action: 'report_resolved',
      subjectId: id,
      apply: transaction => resolveReport(context, transaction, id),
      nextPath: '/reports',
    });
  });

  return router;
}
