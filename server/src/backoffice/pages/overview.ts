import {Router} from 'express';
import type {Context} from '../../context.ts';
import {searchAuditEntries} from '../../modules/operators/auditService.ts';
import {countWaitingWork, searchLocations} from '../../modules/operators/moderationService.ts';
import {formatLocalDate} from '../../modules/stickers/deliveryDate.ts';
import {searchRequests} from '../../modules/stickers/requestService.ts';
import {renderPage} from '../rendering.ts';

const FIRST_PAGE = {search: '', page: 1};
const ROW_COUNT = 5;

export function createOverviewRouter({database, clock}: Context): Router {
  return Router().get('/', async (_request, response) => {
    const [counts, requests, auditEntries, locations] = await Promise.all([
      countWaitingWork(database),
      searchRequests(database, 'requested', FIRST_PAGE),
      searchAuditEntries(database, FIRST_PAGE),
      searchLocations(database, 'active', FIRST_PAGE),
    ]);
    renderPage(response, 'overview', {
      counts,
      isMapEmpty: locations.rows.length === 0,
      today: formatLocalDate(clock.now()),
      requests: requests.rows.slice(0, ROW_COUNT),
      auditEntries: auditEntries.rows.slice(0, ROW_COUNT),
    });
  });
}
