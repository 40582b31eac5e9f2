import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { fakeNetwork } from './fakeNetwork';

let handlers = [];
let requests = [];

/** Returns the path parameters when `request` matches `route`, such as `GET /profiles/:userId`. */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

/** Builds the error that a handler throws to answer with `status` and the API's error body. */
export function buildHttpError(status, code, fields) {
  const response = { status, data: code && { code, detail: code, fields } };
  return new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, null, null, response);
}

/** Builds the error that a handler throws to let the request time out. */
export function buildTimeoutError() {
  return new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
}

/** The axios adapter of every test. A route without a handler answers 404. */
export async function handleRequest(config) {
  if (!fakeNetwork.isOnline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  const request = {
    method: config.method.toUpperCase(),
    path: config.url,
    query: config.params ?? {},
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  requests.push(request);

  const handler = handlers.findLast(({ route }) => matchRoute(route, request));
  if (!handler) {
    throw buildHttpError(404, 'not_found');
  }
  const data = await handler.respond({ ...request, params: matchRoute(handler.route, request) });
  return { status: 200, data: JSON.stringify(data), headers: {}, config };
}

export const fakeApi = {
  /**
   * Answers `route` with `response`: a body, or a function of `{params, query, body, headers}` that
   * returns the body or throws. The last registration that matches a request answers it.
   */
  on(route, response) {
    handlers.push({ route, respond: typeof response === 'function' ? response : () => response });
  },

  /** Answers `route` with an error; the arguments after `route` are those of `buildHttpError`. */
  failOn(route, status, code, fields) {
    fakeApi.on(route, () => Promise.reject(buildHttpError(status, code, fields)));
  },

  /** Keeps requests to `route` pending until the returned function answers them with a body. */
  hold(route) {
    let resolveBody;
    const body = new Promise((resolve) => {
      resolveBody = resolve;
    });
    fakeApi.on(route, () => body);
    return (response) => act(async () => resolveBody(response));
  },

  getRequests(route) {
    return requests.filter((request) => matchRoute(route, request));
  },

  getBodies(route) {
    return fakeApi.getRequests(route).map(({ body }) => body);
  },

  reset() {
    handlers = [];
    requests = [];
  },
};
