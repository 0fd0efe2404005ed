import { useTranslation } from 'react-i18next';

import type { Language } from '.';

/** Returns the language in which the app currently renders. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'de';
}
