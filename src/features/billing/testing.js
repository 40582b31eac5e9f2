import { buildCurrentUser, buildPlatform, fakeApi, fakeSocket, renderScreen } from '../../testing';
import { useBillingEvents } from './events';
import { PlansScreen } from './screens/PlansScreen';

export const NO_SUBSCRIPTION = {
  hasPremium: false,
  state: null,
  plan: null,
  currentPeriodEnd: null,
  managementUrl: null,
};

/** Builds an active subscription whose period ends on July 9 in Japan, which is July 8 in UTC. */
export function buildSubscription(overrides) {
  return {
    hasPremium: true,
    state: 'active',
    plan: 'month6',
    currentPeriodEnd: '2027-07-08T18:00:00Z',
    managementUrl: 'https://store.example.com/subscriptions',
    ...overrides,
  };
}

/** @returns {import('../../platform/types').Billing} */
export function buildBilling(overrides) {
  return {
    getPlans: jest.fn(async () => [
      { plan: 'month1', price: 3_800, currency: 'JPY' },
      { plan: 'month6', price: 14_400, currency: 'JPY' },
      { plan: 'month12', price: 20_400, currency: 'JPY' },
    ]),
    purchase: jest.fn(async () => 'purchased'),
    restore: jest.fn(async () => {}),
    onEvent: jest.fn(() => () => {}),
    ...overrides,
  };
}

export async function renderPlans({
  subscription = NO_SUBSCRIPTION,
  billing = buildBilling(),
  verification = 'approved',
} = {}) {
  fakeApi.on('GET /me/subscription', subscription);
  const { user } = await renderScreen(PlansScreen, {
    currentUser: buildCurrentUser({ profile: { gender: 'man', verification } }),
    platform: buildPlatform({ billing }),
    useEvents: useBillingEvents,
  });
  await fakeSocket.waitForConnection();
  return { user, billing };
}
