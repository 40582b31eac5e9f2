import './desktop.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { useDeviceSettings } from '../deviceSettings';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';

const queryClient = new QueryClient();

export function DesktopPage() {
  // The app's frame inherits `color-scheme`, and reports it as `prefers-color-scheme`.
  const colorScheme = useDeviceSettings((settings) => settings.colorScheme);

  return (
    <QueryClientProvider client={queryClient}>
      <main className="desktop" style={{ colorScheme }}>
        <PhoneFrame />
        <ControlPanel />
      </main>
    </QueryClientProvider>
  );
}
