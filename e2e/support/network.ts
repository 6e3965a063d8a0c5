import type { BrowserContext, Request } from 'playwright-core';

const API_PATH = '/api/v1';

interface Loss {
  call: string;
  what: 'request' | 'reply';
  happened: () => void;
}

/** For example `POST /swipes`, without the query. */
function describeCall(request: Request): string {
  return `${request.method()} ${new URL(request.url()).pathname.slice(API_PATH.length)}`;
}

/** Only the API is ever cut: the page itself loads offline, as an installed app does. */
export async function controlNetwork(context: BrowserContext, origin: string) {
  let online = true;
  const losses: Loss[] = [];
  const calls: string[] = [];

  await context.route(
    (url) => url.origin !== origin,
    (route) => route.abort('blockedbyclient'),
  );
  await context.route(`${origin}${API_PATH}/**`, async (route) => {
    const call = describeCall(route.request());
    calls.push(call);
    if (!online) return route.abort('internetdisconnected');
    const loss = losses.find((planned) => call.startsWith(planned.call));
    if (!loss) return route.continue();
    losses.splice(losses.indexOf(loss), 1);
    if (loss.what === 'reply') await route.fetch();
    await route.abort('connectionreset');
    loss.happened();
  });

  const lose = (what: Loss['what']) => (call: string) =>
    new Promise<void>((happened) => losses.push({ call, what, happened }));

  return {
    goOffline: () => void (online = false),
    goOnline: () => void (online = true),
    /** Each loses the next call that starts so, and resolves once that has happened. */
    dropRequest: lose('request'),
    dropReply: lose('reply'),
    /** Every call that the app has tried, in order. */
    calls,
    countCalls: (call: string) => calls.filter((made) => made.startsWith(call)).length,
  };
}
