import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { usePlatform } from '../platform';
import { appStorage } from '../store/storage';
import { i18n } from './i18n';

export const LANGUAGES = ['en', 'ja'];

export const LANGUAGE_PREFERENCES = ['device', ...LANGUAGES];

/** The language preference belongs to the device, so it is kept at sign-out. */
export const useLanguageStore = create(
  persist((set) => ({ preference: 'device', setPreference: (preference) => set({ preference }) }), {
    name: 'language',
    storage: createJSONStorage(() => appStorage),
  }),
);

/** Keep i18next on the chosen language, or else on the device's first supported language. */
export function useLanguageSync() {
  const { getDeviceLanguages } = usePlatform();
  const preference = useLanguageStore((state) => state.preference);
  const candidates = preference === 'device' ? getDeviceLanguages() : [preference];
  const language = candidates.find((candidate) => LANGUAGES.includes(candidate)) ?? 'en';

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
}
