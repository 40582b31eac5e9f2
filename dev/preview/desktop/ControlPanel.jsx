import { PermissionSwitches } from '../controls/PermissionSwitches';
import { SettingSegments } from '../controls/SettingSegments';
import { SettingSwitch } from '../controls/SettingSwitch';
import logoUrl from '../logo.svg';
import { LastMailedCode } from './LastMailedCode';
import { BillingControls, PushControls } from './ServiceControls';
import { TestLogins } from './TestLogins';

function PanelSection({ title, children }) {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ControlPanel() {
  return (
    <div className="panel">
      <header>
        <img src={logoUrl} alt="" />
        <div>
          <h1>Teeyori</h1>
          <p>Development preview</p>
        </div>
        <a className="panel-button" href="/console/" target="_blank" rel="noreferrer">
          Moderator console
        </a>
      </header>
      <div className="panel-column">
        <PanelSection title="Test logins">
          <TestLogins />
        </PanelSection>
        <PanelSection title="Billing">
          <BillingControls />
        </PanelSection>
      </div>
      <div className="panel-column">
        <PanelSection title="Last mailed code">
          <LastMailedCode />
        </PanelSection>
        <PanelSection title="Device">
          <SettingSegments
            name="language"
            label="Language"
            options={{ en: 'English', ja: '日本語' }}
          />
          <SettingSegments
            name="colorScheme"
            label="Theme"
            options={{ light: 'Light', dark: 'Dark' }}
          />
          <SettingSegments
            name="screenSize"
            label="Screen"
            options={{ regular: 'Regular', small: 'Small' }}
          />
          <SettingSwitch name="isOffline" label="Offline" />
        </PanelSection>
        <PanelSection title="Permissions">
          <PermissionSwitches />
        </PanelSection>
        <PanelSection title="Push">
          <PushControls />
        </PanelSection>
      </div>
    </div>
  );
}
