import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Alert, AppState, DevSettings } from 'react-native';

import { showToast } from '../../src/components';
import { createFakeBilling } from './billing';
import { BILLING_EVENT_LABELS } from './billingEventLabels';
import { showCommandError } from './commandErrors';
import { createFakePush } from './push';

/** A system dialog, because it stands in for the store's own payment sheet. */
function confirmPayment(description) {
  return new Promise((resolve) => {
    Alert.alert('Test Store', description, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: 'Pay', onPress: () => resolve(true) },
    ]);
  });
}

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function waitForBackground() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Creates the fake `billing` and `push` of a debug build, and adds their commands to the Dev Menu. */
export function createPhoneServices() {
  let isBillingUnreachable = false;
  const billing = createFakeBilling({ confirmPayment, isUnreachable: () => isBillingUnreachable });
  const push = createFakePush({
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
  });

  for (const [type, label] of Object.entries(BILLING_EVENT_LABELS)) {
    DevSettings.addMenuItem(`Billing: ${label}`, () =>
      billing.emitEvent(type).catch(showCommandError),
    );
  }
  DevSettings.addMenuItem('Billing: Toggle unreachable', () => {
    isBillingUnreachable = !isBillingUnreachable;
    showToast(`Billing is ${isBillingUnreachable ? 'unreachable' : 'reachable'}.`, {
      tone: 'info',
    });
  });
  DevSettings.addMenuItem('Push: Test now', () => push.sendTestMessage().catch(showCommandError));
  DevSettings.addMenuItem('Push: Test when I leave the app', () =>
    waitForBackground().then(push.sendTestMessage).catch(showCommandError),
  );

  return { billing, push };
}
