// This module and socketClient.js import nothing from React Native, so that they also run in Node.
import axios from 'axios';
import i18next from 'i18next';

import { useConnectivityStore } from '../store/connectivityStore';
import { endSession, useSessionStore } from '../store/sessionStore';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

const SIGN_OUT_REASONS_BY_REFRESH_ERROR = {
  invalid_token: 'expired',
  account_suspended: 'suspended',
  account_deleted: 'deleted',
};

export const axiosInstance = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // The API expects a list as a repeated parameter: `prefectures=13&prefectures=14`.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

/** @type {Map<string, Promise<void>>} Refreshes in progress, by refresh token. */
const pendingRefreshes = new Map();

export function setApiUrl(apiUrl) {
  axiosInstance.defaults.baseURL = apiUrl;
}

function isCurrentSession(sessionId) {
  return useSessionStore.getState().sessionId === sessionId;
}

async function sendRequest(config, accessToken) {
  try {
    const response = await axiosInstance.request({
      ...config,
      headers: {
        ...config.headers,
        'Accept-Language': i18next.language,
        Authorization: accessToken && `Bearer ${accessToken}`,
      },
    });
    useConnectivityStore.setState({ isServerResponding: true });
    return response.data;
  } catch (error) {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) {
      throw error;
    }
    const apiError = ApiError.fromAxiosError(error);
    if (apiError.isConnectionError) {
      useConnectivityStore.setState({ isServerResponding: false });
    }
    throw apiError;
  }
}

async function rotateTokens({ tokens, sessionId }) {
  try {
    const { accessToken, refreshToken } = await sendRequest({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken: tokens.refreshToken },
    });
    if (isCurrentSession(sessionId)) {
      useSessionStore.setState({ tokens: { accessToken, refreshToken } });
    }
  } catch (error) {
    const signOutReason = SIGN_OUT_REASONS_BY_REFRESH_ERROR[error.code];
    if (error.status >= 500) {
      useConnectivityStore.setState({ isServerResponding: false });
    } else if (signOutReason && isCurrentSession(sessionId)) {
      endSession(signOutReason);
    }
    throw error;
  }
}

/**
 * Replaces an access token that the server rejected. Simultaneous callers share one request, and
 * a token that is already replaced causes none. Only the server's refusal ends the session.
 *
 * @param {string} rejectedAccessToken
 */
export async function refreshTokens(rejectedAccessToken) {
  const session = useSessionStore.getState();
  if (session.tokens?.accessToken !== rejectedAccessToken) {
    return;
  }
  const { refreshToken } = session.tokens;
  if (!pendingRefreshes.has(refreshToken)) {
    const refresh = rotateTokens(session).finally(() => pendingRefreshes.delete(refreshToken));
    pendingRefreshes.set(refreshToken, refresh);
  }
  await pendingRefreshes.get(refreshToken);
}

async function sendWithRefresh(config, { tokens, sessionId }) {
  try {
    return await sendRequest(config, tokens.accessToken);
  } catch (error) {
    if (error.code !== 'invalid_token') {
      throw error;
    }
    await refreshTokens(tokens.accessToken);
    if (!isCurrentSession(sessionId)) {
      throw error;
    }
    return sendRequest(config, useSessionStore.getState().tokens.accessToken);
  }
}

async function callApi(config) {
  const session = useSessionStore.getState();
  if (!session.tokens) {
    return sendRequest(config);
  }
  try {
    return await sendWithRefresh(config, session);
  } catch (error) {
    if (error.code === 'account_suspended' && isCurrentSession(session.sessionId)) {
      endSession('suspended');
    }
    throw error;
  }
}

/** Each method takes axios's arguments, resolves to the response body and rejects with `ApiError`. */
export const httpClient = {
  get: (url, config) => callApi({ ...config, method: 'get', url }),
  delete: (url, config) => callApi({ ...config, method: 'delete', url }),
  post: (url, data, config) => callApi({ ...config, method: 'post', url, data }),
  put: (url, data, config) => callApi({ ...config, method: 'put', url, data }),
  postForm: (url, formData, config) =>
    callApi({
      ...config,
      method: 'post',
      url,
      data: formData,
      timeout: UPLOAD_TIMEOUT_MS,
    }),
};

/** Requests `/health`. The outcome is reported only through the connectivity store. */
export function checkHealth() {
  sendRequest({ url: '/health' }).catch(() => {});
}
