import {addHours} from 'date-fns/addHours';
import {subHours} from 'date-fns/subHours';
import type {Context} from '../../context.ts';
import {createRateLimitError} from '../../http/problem.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {getActiveLocation} from '../locations/service.ts';
import {insertReport, listReportsSince} from './queries.ts';
import type {ReportInput} from './schemas.ts';

const MAX_REPORT_COUNT = 20;
const LIMIT_WINDOW_HOURS = 24;

export function createReport(
  context: Context,
  report: ReportInput & {userId: string; locationId: string},
  idempotencyKey: string | undefined,
): Promise<string> {
  const {userId, locationId} = report;
  const request = {userId, idempotencyKey, resourceType: 'report'};
  return createIdempotently(context, request, async transaction => {
    await getActiveLocation(transaction, locationId);
    const now = context.clock.now();
    const recentReports = await listReportsSince(
      transaction,
      userId,
      subHours(now, LIMIT_WINDOW_HOURS),
    );
    const limitingReport = recentReports[MAX_REPORT_COUNT - 1];
    if (limitingReport) {
      throw createRateLimitError(
        'report_limit_exceeded',
        `A player may send ${MAX_REPORT_COUNT} reports in ${LIMIT_WINDOW_HOURS} hours`,
        now,
        addHours(limitingReport.createdAt, LIMIT_WINDOW_HOURS),
      );
    }
    return insertReport(transaction, {...report, createdAt: now});
  });
}
