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

export function useSavedProfile(): UseQueryResult<SavedProfile> {
  return useQuery({
    queryKey: PROFILE_KEY,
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
