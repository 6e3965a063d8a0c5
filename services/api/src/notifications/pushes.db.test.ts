import { describe, expect, it, vi } from 'vitest';
import {
  goodOffer,
  goodOffers,
  ingest,
  newCandidate,
  sharedServer,
} from '../../test/candidates.ts';
import { newSubscriber, pushesTo, sendDuePushes } from '../../test/pushes.ts';
import { PushRounds } from './push-rounds.job.ts';
import { PushSender } from './push-sender.ts';

const server = sharedServer();
/** The tests start on 10 March at noon, Madagascar time. */
const at = (day: number, time: string) => `2026-03-${day}T${time}:00+03:00`;
const alert = (title: string, score = 95) => `New offer, ${score} % match | ${title}`;
const summary = (count: number) => `Tolotra | ${count} new offers match your profile`;

describe('the daily summary', () => {
  it.each([
    ['en', 4, '4 new offers match your profile'],
    ['fr', 4, '4 nouvelles offres correspondent à votre profil'],
    ['mg', 4, 'Tolotr’asa vaovao 4 no mifanaraka amin’ny mombamomba anao'],
    ['en', 1, '1 new offer matches your profile'],
    ['fr', 1, '1 nouvelle offre correspond à votre profil'],
    ['mg', 1, 'Tolotr’asa vaovao 1 no mifanaraka amin’ny mombamomba anao'],
  ] as const)('goes once at 18:00, in %s, for %i new matches', async (language, count, text) => {
    const { userId } = await newSubscriber(server, { mode: 'daily' }, language);
    await ingest(server, goodOffers(count));
    await sendDuePushes(server, at(10, '17:59'));
    expect(pushesTo(server, userId)).toEqual([]);
    await sendDuePushes(server, at(10, '18:00'));
    expect(pushesTo(server, userId)).toEqual([`Tolotra | ${text}`]);
    await sendDuePushes(server, at(11, '18:00'));
    expect(pushesTo(server, userId)).toHaveLength(1);
  });

  it('counts what is new and still in the feed, whatever the minimum score', async () => {
    await ingest(server, [goodOffer('old')]);
    const user = await newSubscriber(server, { mode: 'daily', minScore: 100 });
    const [swiped] = await ingest(server, [
      goodOffer('swiped'),
      goodOffer('old', { title: 'Reworded' }),
      goodOffer('ends', { expiresAt: at(10, '17:00') }),
      goodOffer('unsuited', { sector: 'it', skills: ['go'], city: 'Toliara' }),
      ...goodOffers(2),
    ]);
    await user.post('/swipes', { offerId: swiped, action: 'pass' });
    await sendDuePushes(server, at(10, '18:00'));
    expect(pushesTo(server, user.userId)).toEqual([summary(2)]);
  });

  it("waits for the next daily time in the user's zone", async () => {
    const choices = { mode: 'daily', dailyTime: '08:30', timezone: 'Europe/Paris' } as const;
    const { userId } = await newSubscriber(server, choices);
    await ingest(server, goodOffers(2));
    await sendDuePushes(server, '2026-03-11T07:29:00Z');
    expect(pushesTo(server, userId)).toEqual([]);
    await sendDuePushes(server, '2026-03-11T07:30:00Z');
    expect(pushesTo(server, userId)).toEqual([summary(2)]);
  });

  it('goes late after an outage, and never twice in one day', async () => {
    const { userId } = await newSubscriber(server, { mode: 'daily' });
    await ingest(server, goodOffers(2));
    await sendDuePushes(server, at(13, '09:00'));
    await ingest(server, goodOffers(3, 'later'));
    await sendDuePushes(server, at(13, '18:00'));
    expect(pushesTo(server, userId)).toEqual([summary(2)]);
    await sendDuePushes(server, at(14, '18:00'));
    expect(pushesTo(server, userId)).toEqual([summary(2), summary(3)]);
  });
});

describe('instant alerts', () => {
  it('gives the best five of eight, then one summary of three, and nothing for a repeat', async () => {
    const { userId } = await newSubscriber(server, { mode: 'instant' });
    const lines = [0, 1, 2, 3, 4, 5, 6, 7].map((hour) =>
      goodOffer(`offer-${hour}`, {
        postedAt: at(10, `0${hour}:00`),
        ...(hour > 0 && { city: 'Toliara' }),
      }),
    );
    await ingest(server, [...lines, goodOffer('weak', { skills: ['go'] })]);
    const alerts = [alert('offer-0'), ...[7, 6, 5, 4].map((hour) => alert(`offer-${hour}`, 80))];
    // Nothing prompts the server here: its own job notices the ingest.
    await expect.poll(() => pushesTo(server, userId), { timeout: 30_000 }).toEqual(alerts);

    await sendDuePushes(server);
    await sendDuePushes(server, at(10, '18:00'));
    await ingest(
      server,
      lines.map((line) => ({ ...line, company: 'Renamed' })),
    );
    await sendDuePushes(server, at(11, '18:00'));
    expect(pushesTo(server, userId)).toEqual([...alerts, summary(3)]);
  });

  it("counts the five by the user's calendar day", async () => {
    const { userId } = await newSubscriber(server, { mode: 'instant' });
    await sendDuePushes(server, at(10, '23:58'));
    await ingest(server, goodOffers(5));
    await sendDuePushes(server);
    await ingest(server, goodOffers(2, 'extra'));
    await sendDuePushes(server);
    await sendDuePushes(server, at(11, '00:00'));
    await ingest(server, [goodOffer('next day')]);
    await sendDuePushes(server);
    await sendDuePushes(server, at(11, '18:00'));
    expect(pushesTo(server, userId).slice(5)).toEqual([alert('next day'), summary(2)]);
  });

  it('needs a place in the feed, and leaves no summary when nothing overflowed', async () => {
    const { userId } = await newSubscriber(server, { mode: 'instant', minScore: 0 });
    await ingest(server, [
      goodOffer('good'),
      goodOffer('unsuited', { sector: 'it', skills: ['go'], city: 'Toliara' }),
    ]);
    await sendDuePushes(server);
    await sendDuePushes(server, at(10, '18:00'));
    expect(pushesTo(server, userId)).toEqual([alert('good')]);
  });

  it('retries only what failed, while a hanging send holds up nobody', async () => {
    const [stuck, other] = [
      await newSubscriber(server, { mode: 'instant' }),
      await newSubscriber(server, { mode: 'instant' }),
    ];
    const sender = server.get(PushSender);
    const send = sender.send.bind(sender);
    let fail: ((error: Error) => void) | undefined;
    vi.spyOn(sender, 'send').mockImplementation((token, title, body) =>
      token === stuck.userId && body === 'second' && !fail
        ? new Promise((_, reject) => (fail = reject))
        : send(token, title, body),
    );
    await ingest(server, [goodOffer('first'), goodOffer('second', { city: 'Toliara' })]);
    await server.get(PushRounds).run();
    await ingest(server, [goodOffer('third', { contractType: 'cdi', postedAt: '2026-03-01' })]);
    await server.get(PushRounds).run();
    const all = [alert('first'), alert('second', 80), alert('third', 80)];
    await expect.poll(() => pushesTo(server, other.userId), { timeout: 30_000 }).toEqual(all);

    fail!(new Error('The gateway is down'));
    await sendDuePushes(server);
    expect(pushesTo(server, stuck.userId)).toEqual([alert('first')]);
    await sendDuePushes(server, at(10, '12:01'));
    expect(pushesTo(server, stuck.userId)).toEqual(all);
  });
});

it.each(['instant', 'daily'] as const)(
  'sends nothing to a signed-out, deleted or silenced user (%s)',
  async (mode) => {
    const subscribe = () => newSubscriber(server, { mode });
    const [signedOut, deleted, silenced, listening] = [
      await subscribe(),
      await subscribe(),
      await subscribe(),
      await subscribe(),
    ];
    await server.api.post('/auth/sign-out', { refreshToken: signedOut.refreshToken });
    await deleted.delete('/account');
    await silenced.put('/notification-settings', { mode: 'off' });
    await ingest(server, goodOffers(1));
    await sendDuePushes(server, at(10, '18:00'));
    expect(server.printed.filter((line) => line.startsWith('PUSH'))).toEqual([
      expect.stringContaining(listening.userId),
    ]);
  },
);

describe('settings and tokens', () => {
  it('is off by default and stores what is put', async () => {
    const user = await server.signIn();
    expect((await user.get('/notification-settings')).body).toEqual({
      mode: 'off',
      dailyTime: '18:00',
      timezone: 'Indian/Antananarivo',
      minScore: 70,
    });
    const choices = { mode: 'daily', dailyTime: '07:05', timezone: 'Europe/Paris', minScore: 0 };
    await user.put('/notification-settings', choices);
    expect((await user.get('/notification-settings')).body).toEqual(choices);
  });

  it.each([
    ['dailyTime', '24:00'],
    ['dailyTime', '7:05'],
    ['timezone', 'Mars/Olympus'],
    ['minScore', 101],
    ['minScore', 70.5],
    ['mode', 'hourly'],
  ])('refuses %s %s', async (field, value) => {
    const user = await server.signIn();
    const reply = await user.put('/notification-settings', { mode: 'daily', [field]: value });
    expect(reply).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
  });

  it('gives a token to the last user who registers it, and one token to a sign-in', async () => {
    const first = await newSubscriber(server, { mode: 'instant' });
    const second = await newCandidate(server);
    await second.put('/push-token', { token: 'replaced', platform: 'ios' });
    await second.put('/push-token', { token: first.userId, platform: 'ios' });
    expect(await server.orm.pushToken.findMany()).toMatchObject([
      { token: first.userId, userId: second.userId },
    ]);
  });
});
