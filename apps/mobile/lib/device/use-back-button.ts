import { useEffect, useEffectEvent } from 'react';

import { claimBackButton } from './back-button';

/** While `active`, Android's Back (or the browser's) calls `onBack`. The latest claim wins. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => (active ? claimBackButton(() => goBack()) : undefined), [active]);
}
