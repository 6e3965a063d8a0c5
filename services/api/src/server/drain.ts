import { once } from 'node:events';
import type { Server } from 'node:http';

/** Longer than a request to the SMS gateway may take. */
const DRAIN_DEADLINE_MS = 8000;
const IDLE_CHECK_MS = 50;

/** Stops taking connections, and lets the requests in progress finish. */
export async function drain(server: Server): Promise<void> {
  // Without this, a busy client could keep its connection in use until the deadline.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_DEADLINE_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
