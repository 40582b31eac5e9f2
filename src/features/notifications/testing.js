export const PUSH_TOKEN = 'device-token';

/**
 * @param {object} [device]
 * @param {boolean} [device.hasPermission] The permission before any request.
 * @param {boolean} [device.grantsPermission] The member's answer to the system's question.
 * @returns {import('../../platform/types').Push}
 */
export function buildPush({ hasPermission = false, grantsPermission = true } = {}) {
  let isGranted = hasPermission;
  return {
    isAvailable: true,
    requestPermission: jest.fn(async () => {
      isGranted = grantsPermission;
      return isGranted;
    }),
    getToken: jest.fn(async () => (isGranted ? PUSH_TOKEN : null)),
    onMessage: jest.fn(() => () => {}),
  };
}
