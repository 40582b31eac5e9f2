const GATEWAY_ERROR_STATUSES = [502, 503, 504];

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
    return this.code === 'network_error' || this.code === 'timeout';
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
    // A proxy's errors and the 413 of the body size limit have no JSON body.
    const fallbackCode = GATEWAY_ERROR_STATUSES.includes(status) ? 'network_error' : 'unknown';
    return new ApiError({
      code: data?.code ?? fallbackCode,
      detail: data?.detail ?? message,
      status,
      fields: data?.fields,
    });
  }
}

/** Returns a rejection handler that ignores the error `code` and rethrows any other. */
export function ignoreErrorCode(code) {
  return (error) => {
    if (error.code !== code) {
      throw error;
    }
  };
}
