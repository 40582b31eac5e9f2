/** @typedef {import('../../api/schema').components['schemas']['SubscriptionStatus']} Subscription */

/**
 * Returns the state to explain to the member. A period can end before the provider reports what
 * became of it, and then `hasPremium` is false although `state` is unchanged.
 *
 * @param {Subscription} subscription
 * @returns {'none' | 'active' | 'renewing' | 'canceled_active' | 'past_due' | 'expired'}
 */
export function getDisplayState({ state, hasPremium }) {
  if (state === 'active' && !hasPremium) {
    return 'renewing';
  }
  if (state === 'canceled_active' && !hasPremium) {
    return 'expired';
  }
  return state ?? 'none';
}

/**
 * Returns the plan that the member holds at the store, or null.
 *
 * @param {Subscription} subscription
 */
export function getCurrentPlan(subscription) {
  return getDisplayState(subscription) === 'expired' ? null : subscription.plan;
}

/** Every feature is free for women. */
export function canSubscribe(profile) {
  return profile.gender === 'man';
}
