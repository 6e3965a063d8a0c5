import type { RequestListener } from 'node:http';
import { LANGUAGES } from '@tolotra/shared';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { canRunKannel, startKannel } from '../../test/launchers/kannel.ts';
import type { ThrowawayKannel } from '../../test/launchers/kannel.ts';
import { startStandInGateway } from '../../test/stand-in-gateway.ts';
import { codeSms } from '../auth/code-sms.ts';
import { KannelSmsSender } from './kannel.sender.ts';

const sms = { to: '+261341234567', text: '012345 & more + "this" = 100%', validMinutes: 7 };

describe.runIf(canRunKannel())('with a real Kannel', () => {
  let kannel: ThrowawayKannel;
  beforeAll(async () => void (kannel = await startKannel()));
  afterAll(() => kannel.stop());

  it('delivers the text unchanged, to the number with its +', async () => {
    expect(await new KannelSmsSender(kannel.sendsmsUrl).send(sms)).toBe('accepted');
    await kannel.smsTo(sms.to);
    expect(kannel.received).toContainEqual({ from: 'Tolotra', to: sms.to, text: sms.text });
  });

  it.for(LANGUAGES)('delivers the code in %s as one message', async (language) => {
    const [to, text] = [`+26132000000${LANGUAGES.indexOf(language)}`, codeSms('012345', language)];
    await new KannelSmsSender(kannel.sendsmsUrl).send({ ...sms, to, text });
    expect(await kannel.smsTo(to)).toBe(text);
  });

  it.for([
    ['password', /password=[^&]+/, 'password=wrong'],
    ['path', /sendsms\?/, 'nowhere?'],
  ] as const)('is refused with a wrong %s', async ([, right, wrong]) => {
    const sender = new KannelSmsSender(kannel.sendsmsUrl.replace(right, wrong));
    expect(await sender.send(sms)).toBe('refused');
  });

  it('has a message queued while the network is down, and dropped if it expires', async () => {
    const offline = await startKannel({ networkUp: false });
    onTestFinished(offline.stop);
    const sender = new KannelSmsSender(offline.sendsmsUrl);
    expect(await sender.send({ ...sms, to: '+261330000000', validMinutes: 0 })).toBe('accepted');
    expect(await sender.send(sms)).toBe('accepted');
    // Kannel reads the real clock, in whole seconds.
    await new Promise((resolve) => setTimeout(resolve, 2000));

    await offline.connectNetwork();
    await offline.smsTo(sms.to);
    expect(offline.received.map(({ to }) => to)).toEqual([sms.to]);
  });
});

describe('with a gateway that misbehaves', () => {
  it.for<[string, string, RequestListener]>([
    ['stays silent', 'unconfirmed', () => undefined],
    ['hangs up', 'unconfirmed', ({ socket }) => socket.destroy()],
    ['is overloaded', 'refused', (_, response) => response.writeHead(503).end()],
    ['redirects', 'refused', (_, response) => response.writeHead(302, { location: '/' }).end()],
  ])('when it %s, the message is %s', async ([, outcome, answer]) => {
    const gateway = Object.assign(await startStandInGateway(), { answer });
    onTestFinished(gateway.stop);
    expect(await new KannelSmsSender(gateway.url, 1500).send(sms)).toBe(outcome);
  });

  it('when nothing listens, the message is refused', async () => {
    const gateway = await startStandInGateway();
    gateway.stop();
    expect(await new KannelSmsSender(gateway.url).send(sms)).toBe('refused');
  });
});
