import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n } from './i18n';

export const LANGUAGE_PREFERENCES = ['device', 'en', 'ja'];

/** The language preference belongs to the device, so it is kept at sign-out. */
export const useLanguageStore = create(
  persist((set) => ({ preference: 'device', setPreference: (preference) => set({ preference }) }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Keep i18next on the preferred language. `deviceLanguage` is 'en' or 'ja'. */
export function useLanguageSync(deviceLanguage) {
  const preference = useLanguageStore((state) => state.preference);
  const language = preference === 'device' ? deviceLanguage : preference;

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
}
