import {secondsInDay} from 'date-fns/constants';
import type {Context} from '../../context.ts';
import {createRateLimitError} from '../../http/problem.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {getActiveLocation} from '../locations/service.ts';
import {findNextReportTime, insertReport} from './queries.ts';
import type {ReportInput} from './schemas.ts';

const REPORT_LIMIT = {maxCount: 20, windowSeconds: secondsInDay};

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
    const retryAt = await findNextReportTime(transaction, userId, REPORT_LIMIT, now);
    if (retryAt) {
      throw createRateLimitError(
        'report_limit_exceeded',
        `A player may send ${REPORT_LIMIT.maxCount} reports in 24 hours`,
        now,
        retryAt,
      );
    }
    return insertReport(transaction, {...report, createdAt: now});
  });
}
