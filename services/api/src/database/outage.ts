const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** Connection faults, too many connections, shutting down and starting up. */
const SQL_STATES = /^(08...|53300|57P0[123])$/;
/** Cannot reach, timed out, closed, and no connection in time for a transaction. */
const PRISMA_CODES = /^P(1001|1002|1008|1017|2024|2028|2037)$/;
const PRISMA_KINDS = /^(DatabaseNotReachable|ConnectionClosed|SocketTimeout|TooManyConnections)$/;
/** node-postgres gives these no code. */
const DRIVER_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function isDatabaseOutage(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { code, originalCode, kind, message, cause, meta } = error as Record<string, unknown>;
  return (
    [NETWORK_CODES, SQL_STATES, PRISMA_CODES].some((codes) =>
      codes.test(String(originalCode ?? code)),
    ) ||
    PRISMA_KINDS.test(String(kind)) ||
    DRIVER_MESSAGES.test(String(message)) ||
    isDatabaseOutage(cause) ||
    isDatabaseOutage((meta as { driverAdapterError?: unknown } | undefined)?.driverAdapterError)
  );
}
