import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

/** @param {{platform: import('./types').Platform, children: import('react').ReactNode}} props */
export function PlatformProvider({ platform, children }) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

/** @returns {import('./types').Platform} The adapters that the entry point passed to the app. */
export function usePlatform() {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform() was called outside a PlatformProvider.');
  }
  return platform;
}
