import { createMemberStore } from '../../store/memberStore';

export const usePermissionStore = createMemberStore(
  () => ({ isPromptDismissed: false, isPermissionRequested: false }),
  { storageKey: 'notificationPermission' },
);
