import { createFakeBilling } from '../../fakes/billing';
import { showCommandError } from '../../fakes/commandErrors';
import { createFakePush } from '../../fakes/push';
import { billingEventChannel, testPushChannel } from '../commandChannels';
import { useDeviceSettings } from '../deviceSettings';
import { useSystemStore } from '../system/systemStore';

async function hasPermission() {
  const settings = useDeviceSettings.getState();
  return settings.isNotificationPermissionRequested && settings.hasNotificationPermission;
}

export const billing = createFakeBilling({
  confirmPayment: (description) =>
    new Promise((resolve) => useSystemStore.setState({ payment: { description, resolve } })),
  isUnreachable: () => useDeviceSettings.getState().isBillingUnreachable,
});

export const push = createFakePush({
  hasPermission,
  // The Notifications switch is the member's answer.
  requestPermission() {
    useDeviceSettings.setState({ isNotificationPermissionRequested: true });
    return hasPermission();
  },
});

export function bindPanelCommands() {
  billingEventChannel.addEventListener('message', ({ data: type }) =>
    billing.emitEvent(type).catch(showCommandError),
  );
  testPushChannel.addEventListener('message', () => push.sendTestMessage().catch(showCommandError));
}
