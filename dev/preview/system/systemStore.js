import { create } from 'zustand';

/** What the simulated operating system shows above the app. */
export const useSystemStore = create(() => ({
  /** @type {{title: string, body: string, onPress: () => void} | null} */
  notification: null,
  /** @type {string | null} */
  sharedText: null,
  /** @type {{description: string, resolve: (isConfirmed: boolean) => void} | null} */
  payment: null,
  isSettingsOpen: false,
}));
