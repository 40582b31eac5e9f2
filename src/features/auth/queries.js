import { useMutation } from '@tanstack/react-query';

import { requestCode, resetPassword, revokeSession, signIn, signUp } from '../../api/auth';
import { endSession, startSession, useSessionStore } from '../../store/sessionStore';
import { clearAuthFlow, useAuthFlowStore } from './store';

async function ensureCodeIsSent({ email }) {
  try {
    await requestCode({ email });
  } catch (error) {
    // The code of an earlier request, less than a minute ago, is still valid.
    if (error.code !== 'code_recently_sent') {
      throw error;
    }
  }
}

/** Mails a code to `credentials.email`, and keeps `credentials` for the code screen. */
export function useRequestCode() {
  return useMutation({
    mutationFn: ensureCodeIsSent,
    onSuccess: (_response, credentials) =>
      useAuthFlowStore.setState({ credentials, codeRequestedAt: Date.now() }),
    meta: { hasErrorToast: false },
  });
}

function useSessionMutation(requestTokens) {
  return useMutation({
    mutationFn: (request) => requestTokens(request),
    onSuccess: (tokens) => {
      startSession(tokens);
      clearAuthFlow();
    },
    meta: { hasErrorToast: false },
  });
}

export function useSignUp() {
  return useSessionMutation(signUp);
}

export function useSignIn() {
  return useSessionMutation(signIn);
}

export function useResetPassword() {
  return useSessionMutation(resetPassword);
}

/** Signs out on the device first, so that it also works offline, and then revokes the session. */
export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      const { refreshToken } = useSessionStore.getState().tokens;
      await endSession('voluntary');
      await revokeSession(refreshToken);
    },
    meta: { hasErrorToast: false },
  });
}
