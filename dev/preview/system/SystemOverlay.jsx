import './system.css';

import { PermissionSwitches } from '../controls/PermissionSwitches';
import { useDeviceSettings } from '../deviceSettings';
import logoUrl from '../logo.svg';
import { SystemSheet } from './SystemSheet';
import { useSystemStore } from './systemStore';

function unlockScreen() {
  useDeviceSettings.setState({ isScreenLocked: false });
}

function LockScreen() {
  return (
    <button type="button" className="system-lock-screen" onClick={unlockScreen}>
      <time>9:41</time>
      Tap to unlock
    </button>
  );
}

function PaymentSheet({ description, resolve }) {
  function closeSheet() {
    // After a confirmation the promise is already resolved, and this call has no effect.
    resolve(false);
    useSystemStore.setState({ payment: null });
  }

  return (
    <SystemSheet
      title="Test Store"
      confirmLabel="Pay"
      onConfirm={() => resolve(true)}
      onClose={closeSheet}
    >
      <p>{description}</p>
    </SystemSheet>
  );
}

function SystemNotification({ title, body, onPress }) {
  const dismissNotification = () => useSystemStore.setState({ notification: null });

  function openApp() {
    unlockScreen();
    onPress();
  }

  return (
    <section
      className="system-notification"
      aria-label="System notification"
      onClick={dismissNotification}
    >
      <button type="button" onClick={openApp}>
        <img src={logoUrl} alt="" />
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      <button type="button" aria-label="Dismiss">
        ×
      </button>
    </section>
  );
}

/** Stand-ins for the operating system's lock screen, notifications, sheets and settings page. */
export function SystemOverlay() {
  const { notification, payment, sharedText, isSettingsOpen } = useSystemStore();
  const isScreenLocked = useDeviceSettings((settings) => settings.isScreenLocked);

  return (
    <>
      {isScreenLocked && <LockScreen />}
      {notification && <SystemNotification {...notification} />}
      {payment && <PaymentSheet {...payment} />}
      {sharedText && (
        <SystemSheet
          title="System share sheet"
          onClose={() => useSystemStore.setState({ sharedText: null })}
        >
          <p>{sharedText}</p>
        </SystemSheet>
      )}
      {isSettingsOpen && (
        <SystemSheet
          title="System settings"
          onClose={() => useSystemStore.setState({ isSettingsOpen: false })}
        >
          <PermissionSwitches />
        </SystemSheet>
      )}
    </>
  );
}
