import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { appStorage } from '../store/storage';

export const LANGUAGES = ['en', 'ja'];

export const LANGUAGE_PREFERENCES = ['device', ...LANGUAGES];

/** The language preference belongs to the device, so it is kept at sign-out. */
export const useLanguageStore = create(
  persist((set) => ({ preference: 'device', setPreference: (preference) => set({ preference }) }), {
    name: 'language',
    storage: createJSONStorage(() => appStorage),
  }),
);
