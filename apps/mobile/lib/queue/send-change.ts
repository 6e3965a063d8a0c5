import { api } from '@/lib/api/client';

import type { OfferChange } from './change-log';

/** Each of these is safe to repeat, which is why an undo names its offer. */
export function sendChange(change: OfferChange): Promise<unknown> {
  const { offerId } = change;
  switch (change.kind) {
    case 'swipe':
      return api.post('/swipes', { offerId, action: change.action, createdAt: change.at });
    case 'undo':
      return api.delete('/swipes/last', { params: { offerId } });
    case 'favourite':
      return api.put(`/favourites/${offerId}`, { createdAt: change.at });
    case 'unfavourite':
      return api.delete(`/favourites/${offerId}`);
  }
}
