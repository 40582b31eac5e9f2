import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchNotificationPreferences, saveNotificationPreference } from '../../api/notifications';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

const queryKey = queryKeys.notificationPreferences;

export function useNotificationPreferences() {
  return useQuery({ queryKey, queryFn: fetchNotificationPreferences });
}

/** The mutation takes `isEnabled`. */
export function useSaveNotificationPreference(type) {
  return useMutation({
    mutationFn: (isEnabled) => saveNotificationPreference(type, isEnabled),
    // Requests of one scope run in order, so the last press of a switch is the one that is stored.
    scope: { id: `notificationPreference:${type}` },
    onSuccess: async (preferences) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (cachedPreferences) =>
          cachedPreferences && { ...cachedPreferences, [type]: preferences[type] },
      );
    },
  });
}
