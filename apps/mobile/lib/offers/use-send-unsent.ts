import { unsentChanges } from '@/lib/queue/change-log';

import { useUserData } from './user-data';

/** Gives the function that tries to send the queue, and says how many changes are still unsent. */
export function useSendUnsent(): () => Promise<number> {
  const { queue } = useUserData();
  return async () => {
    await queue.send();
    return unsentChanges(queue.log.getState()).length;
  };
}
