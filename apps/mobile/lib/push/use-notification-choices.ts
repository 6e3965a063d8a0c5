import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { NotificationChoices } from '@tolotra/shared';
import { getCalendars } from 'expo-localization';

import { api } from '@/lib/api/client';

import { pushRegistration } from './push-registration';

const ROUTE = '/notification-settings';
const CHOICES_KEY = ['notification-settings'];
/** A phone with no zone set reports `GMT` or a bare offset, which says nothing of where it is. */
const PLACE_ZONE = /^[A-Za-z]+\//;

/** `recheck` asks the server again on mount, since another phone may have changed them. */
export function useNotificationChoices({
  recheck = false,
} = {}): UseQueryResult<NotificationChoices> {
  return useQuery({
    queryKey: CHOICES_KEY,
    refetchOnMount: recheck ? 'always' : true,
    queryFn: async () => (await api.get<NotificationChoices>(ROUTE)).data,
  });
}

export type ChoiceSaving = UseMutationResult<void, Error, Partial<NotificationChoices>>;

/** Saves one change to `saved`. A mode that the phone does not allow is saved as off. */
export function useChoiceSaving(saved: NotificationChoices): ChoiceSaving {
  const queries = useQueryClient();
  return useMutation({
    networkMode: 'always',
    async mutationFn(change) {
      const zone = getCalendars()[0].timeZone ?? '';
      const choices = { ...saved, ...change, ...(PLACE_ZONE.test(zone) && { timezone: zone }) };
      if (change.mode && change.mode !== 'off') {
        const answer = await queries.fetchQuery({
          ...pushRegistration,
          staleTime: 0,
          retry: false,
        });
        if (answer === 'denied') choices.mode = 'off';
      }
      await api.put(ROUTE, choices);
      await queries.cancelQueries({ queryKey: CHOICES_KEY });
      queries.setQueryData(CHOICES_KEY, choices);
    },
  });
}
