import './system.css';

import { PermissionSwitches } from '../controls/PermissionSwitches';
import logoUrl from '../logo.svg';
import { SystemSheet } from './SystemSheet';
import { useSystemStore } from './systemStore';

function SystemNotification({ title, body, onPress }) {
  const dismissNotification = () => useSystemStore.setState({ notification: null });

  return (
    <section
      className="system-notification"
      aria-label="System notification"
      onClick={dismissNotification}
    >
      <button type="button" onClick={onPress}>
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

/** Stand-ins for the operating system's notification banner, share sheet and settings page. */
export function SystemOverlay() {
  const { notification, sharedText, isSettingsOpen } = useSystemStore();

  return (
    <>
      {notification && <SystemNotification {...notification} />}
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
