import { Alert, DevSettings, NativeModules } from 'react-native';

import { nativeModules } from '../../src/platform/native/testing/nativeModules';
import { fakeApi } from '../../src/testing';
import { createPhoneServices } from './phoneServices';

const PAYMENT_ROUTE = 'POST /dev/billing/checkouts/checkout-1/payment';

// The preset's mock of this module lacks the methods that `DevSettings` subscribes with.
Object.assign(NativeModules.DevSettings, { addListener: jest.fn(), removeListeners: jest.fn() });

const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem').mockImplementation();

function pressMenuItem(title) {
  return new Map(addMenuItem.mock.calls).get(title)();
}

test.each([
  { buttonText: 'Pay', expectedResult: 'purchased', paymentCount: 1 },
  { buttonText: 'Cancel', expectedResult: 'canceled', paymentCount: 0 },
])(
  '$buttonText in the store dialog resolves to $expectedResult',
  async ({ buttonText, expectedResult, paymentCount }) => {
    fakeApi.on('GET /dev/billing/plans', [
      { plan: 'month1', monthCount: 1, price: 3_800, currency: 'JPY' },
    ]);
    fakeApi.on('POST /billing/checkout', { checkoutId: 'checkout-1' });
    fakeApi.on(PAYMENT_ROUTE, null);
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, buttons) =>
        buttons.find(({ text }) => text === buttonText).onPress(),
      );

    const result = await createPhoneServices().billing.purchase('month1');

    expect(result).toBe(expectedResult);
    expect(fakeApi.getRequests(PAYMENT_ROUTE)).toHaveLength(paymentCount);
  },
);

test('a billing event of the Dev Menu reaches the provider and the listeners', async () => {
  fakeApi.on('POST /dev/billing/events', null);
  const listener = jest.fn();
  createPhoneServices().billing.onEvent(listener);

  await pressMenuItem('Billing: Failed renewal');

  const event = { type: 'renewal_failed' };
  expect(fakeApi.getRequests('POST /dev/billing/events')).toMatchObject([{ body: event }]);
  expect(listener).toHaveBeenCalledWith(event);
});

test.each([
  { status: 'not determined', authorizationStatus: -1, expectedToken: null },
  { status: 'denied', authorizationStatus: 0, expectedToken: null },
  { status: 'authorized', authorizationStatus: 1, expectedToken: expect.any(String) },
])(
  'the token follows the system permission: $status',
  async ({ authorizationStatus, expectedToken }) => {
    nativeModules.NotifeeApiModule.getNotificationSettings = async () => ({ authorizationStatus });

    const token = await createPhoneServices().push.getToken();

    expect(token).toEqual(expectedToken);
  },
);
