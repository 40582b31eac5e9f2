import { createMemberStore } from '../../store/memberStore';

/** The form values of each unsent invitation, by match id. */
export const useInvitationDraftStore = createMemberStore(() => ({}));
