import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n, type Language } from '@/locales';

/** Settings of the device. They apply before sign-in and outlast sign-out. */
export interface SettingsState {
  language: Language;
  /** Until the user chooses a language, the app follows the phone's. */
  isLanguageChosen: boolean;
  setLanguage(language: Language): void;
}

function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'de' ? 'de' : 'en';
}

export function createSettingsStore() {
  const store = createStore<SettingsState>()(
    persist(
      (set) => ({
        language: getDeviceLanguage(),
        isLanguageChosen: false,
        setLanguage: (language) => void set({ language, isLanguageChosen: true }),
      }),
      {
        name: 'settings',
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ language, isLanguageChosen }) =>
          isLanguageChosen ? { language, isLanguageChosen } : {},
        skipHydration: true,
      },
    ),
  );

  void i18n.changeLanguage(store.getState().language);
  store.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return store;
}
