/** The `Date` header has whole seconds, and arrives up to one round trip late. */
const TOLERANCE_MS = 5000;

/**
 * The server's time minus the phone's, or 0 when they agree within the tolerance. Undefined without a
 * `dateHeader`, and after a slow round trip, during which the app may have been suspended.
 */
export function calculateClockOffsetMs(
  dateHeader: unknown,
  requestTime: number,
  responseTime: number,
): number | undefined {
  const offsetMs = Date.parse(String(dateHeader)) - responseTime;
  if (Number.isNaN(offsetMs) || responseTime - requestTime > TOLERANCE_MS) {
    return undefined;
  }
  return Math.abs(offsetMs) > TOLERANCE_MS ? offsetMs : 0;
}
