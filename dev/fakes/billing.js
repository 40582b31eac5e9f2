import { httpClient } from '../../src/api/httpClient';
import { formatPrice } from '../../src/i18n';

/**
 * Creates a `Billing` whose store is the development server's fake provider. As with a real store,
 * the provider reports each event to the server, and the app's listeners only learn that one occurred.
 *
 * @param {object} device
 * @param {(description: string) => Promise<boolean>} device.confirmPayment The store's dialog.
 * @param {() => boolean} device.isUnreachable
 */
export function createFakeBilling({ confirmPayment, isUnreachable }) {
  const listeners = new Set();

  function assertReachable() {
    if (isUnreachable()) {
      throw new Error('The fake store is set to unreachable.');
    }
  }

  function notifyListeners(type) {
    listeners.forEach((listener) => listener({ type }));
  }

  async function getPlans() {
    assertReachable();
    return httpClient.get('/dev/billing/plans');
  }

  return {
    getPlans,

    async purchase(plan) {
      const offers = await getPlans();
      const { monthCount, price, currency } = offers.find((offer) => offer.plan === plan);
      const { checkoutId } = await httpClient.post('/billing/checkout', { plan });
      const isConfirmed = await confirmPayment(
        `Teeyori Premium, ${monthCount}-month plan: ${formatPrice(price, currency)}\n` +
          'This is a test payment. Nothing is charged.',
      );
      if (!isConfirmed) {
        return 'canceled';
      }
      await httpClient.post(`/dev/billing/checkouts/${checkoutId}/payment`);
      notifyListeners('payment_succeeded');
      return 'purchased';
    },

    async restore() {
      assertReachable();
      await httpClient.post('/dev/billing/restore');
    },

    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Makes the provider emit an event of `type` for the signed-in member's subscription. */
    async emitEvent(type) {
      await httpClient.post('/dev/billing/events', { type });
      notifyListeners(type);
    },
  };
}
