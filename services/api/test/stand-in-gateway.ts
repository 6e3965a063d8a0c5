import { once } from 'node:events';
import { createServer } from 'node:http';
import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const GATEWAY_PASSWORD = 'stand-in-password';
export type StandInGateway = Awaited<ReturnType<typeof startStandInGateway>>;

/** Stands in for Kannel where a test needs a gateway that stalls or fails. Set `answer` for that. */
export async function startStandInGateway() {
  const requests: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    requests.push(Object.fromEntries(new URLSearchParams(request.url?.split('?')[1])));
    gateway.answer(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const gateway = {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=u&password=${GATEWAY_PASSWORD}&from=T`,
    /** The query of each request, whatever it was answered. */
    requests,
    answer: ((_, response) => response.writeHead(202).end()) as RequestListener,
    textsTo: (phone: string) => requests.filter(({ to }) => to === phone).map(({ text }) => text),
    stop: () => server.close().closeAllConnections(),
  };
  return gateway;
}
