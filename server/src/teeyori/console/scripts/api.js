// The HTTP client. Tokens are in sessionStorage, so closing the tab discards them.

const TOKENS_KEY = 'tokens';
const TIMEOUT_MS = 10_000;
const PAGE_SIZE = 50;

/** Dispatches `expired` when the server refuses the refresh token. */
export const sessionEvents = new EventTarget();

let pendingRefresh = null;

/** `code` is the server's error code, or `network` if no complete response arrived. */
class ApiError extends Error {
  constructor({ code, detail, fields }) {
    super(detail);
    this.code = code;
    this.fields = fields ?? {};
  }
}

function loadTokens() {
  return JSON.parse(sessionStorage.getItem(TOKENS_KEY));
}

export function saveTokens(tokens) {
  sessionStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function isSignedIn() {
  return loadTokens() !== null;
}

/** Resolves to the parsed JSON of the response, or to a Blob for any other content type. */
export async function sendRequest(method, path, { body, headers } = {}) {
  let response;
  let content;
  try {
    response = await fetch(path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const hasJson =
      response.status !== 204 && response.headers.get('Content-Type') === 'application/json';
    content = await (hasJson ? response.json() : response.blob());
  } catch (error) {
    throw new ApiError({ code: 'network', detail: `${method} ${path} failed: ${error.message}` });
  }
  if (!response.ok) {
    throw new ApiError({ detail: `${method} ${path} answered ${response.status}`, ...content });
  }
  return content;
}

async function refreshTokens({ refreshToken }) {
  try {
    const tokens = await sendRequest('POST', '/auth/refresh', { body: { refreshToken } });
    // The moderator can sign out while the request is in progress.
    if (isSignedIn()) {
      saveTokens(tokens);
    }
  } catch (error) {
    if (error.code === 'invalid_token') {
      sessionStorage.removeItem(TOKENS_KEY);
      sessionEvents.dispatchEvent(new Event('expired'));
    }
    throw error;
  } finally {
    pendingRefresh = null;
  }
}

async function sendAuthorizedRequest(method, path, body) {
  const sendWithCurrentToken = () =>
    sendRequest(method, path, {
      body,
      headers: { Authorization: `Bearer ${loadTokens()?.accessToken}` },
    });
  try {
    return await sendWithCurrentToken();
  } catch (error) {
    if (error.code !== 'invalid_token' || !isSignedIn()) {
      throw error;
    }
  }
  pendingRefresh ??= refreshTokens(loadTokens());
  await pendingRefresh;
  return sendWithCurrentToken();
}

export function fetchResource(path) {
  return sendAuthorizedRequest('GET', path);
}

/** Returns a function that fetches the page of the list `path` at a cursor, or the first page. */
export function createPageFetcher(path, parameters = {}) {
  return (cursor) => {
    const entries = Object.entries({ ...parameters, cursor, limit: PAGE_SIZE });
    return fetchResource(`${path}?${new URLSearchParams(entries.filter(([, value]) => value))}`);
  };
}

export function postDecision(path, body) {
  return sendAuthorizedRequest('POST', path, body);
}

export function revokeTokens({ refreshToken }) {
  return sendRequest('POST', '/auth/logout', { body: { refreshToken } });
}

/** Discards the tokens at once, and then asks the server to revoke them. */
export function signOut() {
  const tokens = loadTokens();
  sessionStorage.removeItem(TOKENS_KEY);
  return revokeTokens(tokens);
}
