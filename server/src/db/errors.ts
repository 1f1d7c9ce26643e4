const DEADLOCK_ERROR_CODE = '40P01';
const CONNECTION_ERROR_CODE_PATTERN =
  /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// node-postgres reports these without a code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable$/;

export function isDeadlockError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (('code' in error && error.code === DEADLOCK_ERROR_CODE) || isDeadlockError(error.cause))
  );
}

/** True when PostgreSQL is unreachable or restarting, so that the same request may succeed later. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ('code' in error && CONNECTION_ERROR_CODE_PATTERN.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message) ||
    isConnectionError(error.cause)
  );
}
