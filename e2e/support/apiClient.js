import axios from 'axios';

/** Returns an axios instance that resolves to the response body, and whose errors include it. */
export function createApiClient(baseURL, accessToken) {
  const api = axios.create({
    baseURL,
    proxy: false,
    // Without keep-alive, no request races with the server's closing of an idle connection.
    headers: { Authorization: accessToken && `Bearer ${accessToken}`, Connection: 'close' },
  });
  api.interceptors.response.use(
    (response) => response.data,
    ({ config, message, response }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return api;
}
