const CONNECTION_ERROR_CODES = ['network_error', 'timeout', 'server_unreachable'];

// A proxy's errors and the body size limit's 413 have no JSON body, and therefore no code.
const CODES_BY_STATUS = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'server_unreachable',
  503: 'server_unreachable',
  504: 'server_unreachable',
};

/** The rejection of every failed HTTP request and socket emit. */
export class ApiError extends Error {
  /**
   * @param {object} error
   * @param {string} error.code Stable identifier, which `getErrorMessage` localizes.
   * @param {string} error.detail Technical description, never shown to the member.
   * @param {number} [error.status] HTTP status; absent when no response arrived.
   * @param {Record<string, string>} [error.fields] The error code of each invalid request field.
   */
  constructor({ code, detail, status, fields }) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
  }

  /** Whether the API gave no answer, so that the same request can succeed later. */
  get isConnectionError() {
    return CONNECTION_ERROR_CODES.includes(this.code);
  }

  /** @param {import('axios').AxiosError} axiosError */
  static fromAxiosError({ response, code, message }) {
    if (!response) {
      return new ApiError({
        code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
        detail: message,
      });
    }
    const { status, data } = response;
    return new ApiError({
      code: data?.code ?? CODES_BY_STATUS[status] ?? 'unknown',
      detail: data?.detail ?? message,
      status,
      fields: data?.fields,
    });
  }
}
