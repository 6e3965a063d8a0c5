import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ProfileCriteria, SavedProfile } from '@tolotra/shared';

import { api } from '@/lib/api/client';

const PROFILE_KEY = ['profile'];

/** `recheck` asks the server again on mount, since another phone may have changed it. */
export function useSavedProfile({ recheck = false } = {}): UseQueryResult<SavedProfile> {
  return useQuery({
    queryKey: PROFILE_KEY,
    refetchOnMount: recheck ? 'always' : true,
    queryFn: async () => (await api.get<SavedProfile>('/profile')).data,
  });
}

export function useProfileSaving(
  onSaved: () => void,
): UseMutationResult<SavedProfile, Error, ProfileCriteria> {
  const queries = useQueryClient();
  return useMutation({
    networkMode: 'always',
    mutationFn: async (criteria) => (await api.put<SavedProfile>('/profile', criteria)).data,
    async onSuccess(saved) {
      // A read that is still on its way holds the old profile.
      await queries.cancelQueries({ queryKey: PROFILE_KEY });
      queries.setQueryData(PROFILE_KEY, saved);
      onSaved();
    },
  });
}
