import { useMutation } from '@tanstack/react-query';

import { ignoreErrorCode } from '../../api/ApiError';
import { requestCode, resetPassword, revokeSession, signIn, signUp } from '../../api/auth';
import { endSession, startSession, useSessionStore } from '../../store/sessionStore';
import { clearAuthFlow, useAuthFlowStore } from './store';

function ensureCodeIsSent({ email }) {
  // The code of an earlier request, less than a minute ago, is still valid.
  return requestCode({ email }).catch(ignoreErrorCode('code_recently_sent'));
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
    mutationFn: requestTokens,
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

/** Signs out on the device at once, and revokes the session as soon as the server is reachable. */
export function useSignOut() {
  const revocation = useMutation({
    mutationFn: revokeSession,
    retry: (_failureCount, error) => error.isConnectionError,
    meta: { hasErrorToast: false },
  });

  return useMutation({
    mutationFn: async () => {
      const { refreshToken } = useSessionStore.getState().tokens;
      await endSession('voluntary');
      revocation.mutate(refreshToken);
    },
  });
}
