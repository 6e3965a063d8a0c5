import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { pushGateway } from './push-gateway';
import { pushRegistration } from './push-registration';
import { useNotificationChoices } from './use-notification-choices';

/** Calls `onOpen` when a push is tapped, and keeps this sign-in's token on the server while a mode is on. */
export function usePush(onOpen: () => void): void {
  const open = useEffectEvent(onOpen);
  useEffect(() => pushGateway.onOpen(() => open()), []);

  const mode = useNotificationChoices().data?.mode ?? 'off';
  useQuery({ ...pushRegistration, enabled: mode !== 'off' });
}
