import type { ScoredOffer } from '@tolotra/shared';
import { useState } from 'react';
import { useStore } from 'zustand';

import { changesAfter } from '@/lib/queue/change-log';

import { changeOffer, withCurrentStatus } from './apply-change';
import { useUserData } from './user-data';

/** The offer with what the user has done to it since, even if that took it out of its list. */
export function useLiveOffer(offer: ScoredOffer): ScoredOffer {
  const log = useStore(useUserData().queue.log);
  const [openedAfter] = useState(log.lastNumber);
  return withCurrentStatus(changesAfter(log, openedAfter).reduce(changeOffer, offer));
}
