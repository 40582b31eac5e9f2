import { useMutation } from '@tanstack/react-query';

import { deleteAccount, fetchAccountExport, saveVisibility } from '../../api/account';
import { storeOwnProfile } from '../../api/useCurrentUser';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { usePlatform } from '../../platform';
import { endSession } from '../../store/sessionStore';
import { getToday } from '../../utils/days';

export function useSaveVisibility() {
  return useMutation({
    mutationFn: saveVisibility,
    onSuccess: async (profile) => {
      await storeOwnProfile(profile);
      showToast(i18n.t('settings:visibility.saved'));
    },
  });
}

/** Passes the member's data to the system share sheet as a JSON file. */
export function useExportAccount() {
  const { sharing } = usePlatform();

  return useMutation({
    mutationFn: async () => {
      const data = await fetchAccountExport();
      await sharing.shareJsonFile({ fileName: `teeyori-${getToday()}.json`, data });
    },
  });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession('deleted') });
}
