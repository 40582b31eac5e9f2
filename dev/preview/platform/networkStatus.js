import { AxiosError } from 'axios';

import { axiosInstance } from '../../../src/api/httpClient';
import { useDeviceSettings } from '../deviceSettings';

function isOnline() {
  return navigator.onLine && !useDeviceSettings.getState().isOffline;
}

/** @type {import('../../../src/platform/types').NetworkStatus} */
export const networkStatus = {
  onChange(listener) {
    const reportStatus = () => listener(isOnline());
    const unsubscribe = useDeviceSettings.subscribe(reportStatus);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      unsubscribe();
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
  // Every change is reported at once, so the status is never stale.
  refreshStatus: async () => {},
};

/** Makes the Offline switch fail API requests, although the browser itself stays connected. */
export function failRequestsWhileOffline() {
  axiosInstance.interceptors.request.use((config) => {
    if (!isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
}
