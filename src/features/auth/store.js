import { createMemberStore } from '../../store/memberStore';

/** What a form passes to its code screen. It holds a password, so it stays out of routes and storage. */
export const useAuthFlowStore = createMemberStore(() => ({
  /** @type {{email: string, password?: string, birthDate?: string} | null} */
  credentials: null,
  /** The time of the last code request, in milliseconds. */
  codeRequestedAt: 0,
}));

export function clearAuthFlow() {
  useAuthFlowStore.setState(useAuthFlowStore.getInitialState());
}
