import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import type { FactSelection } from './factCorrections';

/** Returns the function that puts a selection into everyday words. */
export function useSelectionFormatter(): (selection: FactSelection) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ choice, date }) => {
    if (!date) return t(`facts.choices.${choice.code}`);
    const values = { date: formatDate(date, language) };
    if (choice.code === 'fixed_term_end') return t('facts.fixedTermEndOn', values);
    return choice.code === 'date_or_next_possible'
      ? t('facts.dateOrNextPossible', values)
      : values.date;
  };
}
