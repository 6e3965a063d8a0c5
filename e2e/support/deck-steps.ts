import type { ScoredOffer } from '@tolotra/shared';
import { expect } from 'vitest';
import type { App } from './app.ts';
import { daysFromNow, offerRecord } from './server.ts';
import type { User } from './users.ts';

/** Offers of equal score, which the deck shows as "Comptable 1", "Comptable 2" and so on. */
export function offersInOrder(count: number, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    offerRecord(index + 1, { postedAt: daysFromNow(-1 - index / 100), ...fields }),
  );
}

export const topCard = (app: App) => app.page.getByTestId('offer-card');

export function expectOnTop(app: App, number: number): Promise<void> {
  return topCard(app).getByText(`Comptable ${number}`, { exact: true }).waitFor();
}

export const swipeRight = (app: App) => app.drag(topCard(app), { dx: 150 });
export const swipeLeft = (app: App) => app.drag(topCard(app), { dx: -150 });

/** Call before the user swipes. What it returns lists the server's swipes, such as "1 like". */
export async function watchSwipes(user: User): Promise<() => Promise<string[]>> {
  const { items } = (await user.api.get<{ items: ScoredOffer[] }>('/feed?limit=50')).body;
  expect(items).not.toEqual([]);
  return async () => {
    const replies = await Promise.all(
      items.map(({ id }) => user.api.get<ScoredOffer>(`/offers/${id}`)),
    );
    return replies.flatMap(({ body }) => (body.swipe ? [`${body.externalId} ${body.swipe}`] : []));
  };
}
