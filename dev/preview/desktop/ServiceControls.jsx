import { BILLING_EVENT_LABELS } from '../../fakes/billingEventLabels';
import { billingEventChannel, testPushChannel } from '../commandChannels';
import { SettingSwitch } from '../controls/SettingSwitch';

export function BillingControls() {
  return (
    <>
      <SettingSwitch name="isBillingUnreachable" label="Billing unreachable" />
      <div className="panel-commands">
        {Object.entries(BILLING_EVENT_LABELS).map(([type, label]) => (
          <button
            key={type}
            type="button"
            className="panel-button"
            onClick={() => billingEventChannel.postMessage(type)}
          >
            {label}
          </button>
        ))}
      </div>
    </>
  );
}

export function PushControls() {
  return (
    <>
      <SettingSwitch name="isScreenLocked" label="Screen locked" />
      <div className="panel-commands">
        <button
          type="button"
          className="panel-button"
          onClick={() => testPushChannel.postMessage(null)}
        >
          Send a test push
        </button>
      </div>
    </>
  );
}
