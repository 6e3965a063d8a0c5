import { expect, vi } from 'vitest';
import type { Language, NotificationChoices } from '@tolotra/shared';
import { PushRounds } from '../src/notifications/push-rounds.job.ts';
import { newCandidate } from './candidates.ts';
import type { TestServer } from './test-server.ts';

/** A candidate with notifications on, whose push token is their user id. */
export async function newSubscriber(
  server: TestServer,
  choices: Partial<NotificationChoices>,
  language: Language = 'en',
) {
  const user = await newCandidate(server, {}, language);
  expect((await user.put('/push-token', { token: user.userId, platform: 'android' })).status).toBe(
    204,
  );
  expect((await user.put('/notification-settings', choices)).status).toBe(200);
  return user;
}

/** `title | body` of each push that the local sender printed for a token. */
export function pushesTo({ printed }: Pick<TestServer, 'printed'>, token: string): string[] {
  const prefix = `PUSH to ${token}: `;
  return printed.filter((line) => line.startsWith(prefix)).map((line) => line.slice(prefix.length));
}

/** Sends what is due without waiting for the next check, at `time` if one is given. */
export async function sendDuePushes(server: TestServer, time?: string): Promise<void> {
  if (time) server.clock.set(time);
  await server.get(PushRounds).run();
  // The server's own round may have claimed some users first.
  const where = { claimedUntil: { not: null } };
  await vi.waitUntil(
    async () => (await server.orm.notificationSettings.count({ where })) === 0,
    30_000,
  );
}
