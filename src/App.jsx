import { PushRegistration } from './features/notifications/components/PushRegistration';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './shell/AppProviders';

/** @param {{platform: import('./platform/types').Platform}} props */
export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <RootNavigator />
      <PushRegistration />
    </AppProviders>
  );
}
