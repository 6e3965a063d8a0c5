import type { Page, ScoredOffer } from '@tolotra/shared';
import type { App } from './app.ts';
import { daysFromNow } from './server.ts';
import type { User } from './users.ts';

export function openTab({ page }: App, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).tap();
}

/** Taps the top card, and waits for its Detail. */
export async function openTopCard({ page }: App): Promise<void> {
  await page.getByTestId('offer-card').tap();
  await page.getByRole('listitem').first().waitFor();
}

/** The user's whole feed, as the server has it. */
export async function feedOf({ api }: User): Promise<ScoredOffer[]> {
  const offers: ScoredOffer[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<ScoredOffer> = (await api.get(`/feed?cursor=${encodeURIComponent(cursor)}`))
      .body;
    offers.push(...page.items);
    cursor = page.nextCursor;
  }
  return offers;
}

/** For `prepare`: stars the first offers of the feed, so that the last of them is the newest favourite. */
export function favouriteFirst(count: number): (user: User) => Promise<void> {
  return async (user) => {
    for (const [index, { id }] of (await feedOf(user)).slice(0, count).entries()) {
      await user.api.put(`/favourites/${id}`, { createdAt: daysFromNow(index / 1000 - 1) });
    }
  };
}
