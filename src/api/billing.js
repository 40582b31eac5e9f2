import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').components['schemas']['SubscriptionStatus']>} */
export function fetchSubscription() {
  return httpClient.get('/me/subscription');
}
