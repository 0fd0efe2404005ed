import type { Language } from '@/locales';
import type { ErrorCode } from '@/locales/translateError';

type AmountInputResult =
  { amount: string; errorCode?: undefined } | { amount?: undefined; errorCode: ErrorCode };

// Euros have at most two decimals, so a separator before exactly three digits groups thousands.
const AMOUNT_FORMATS = [
  /^(?<euros>\d+)(?:[.,](?<cents>\d{0,2}))?$/,
  /^(?<euros>[1-9]\d{0,2}(?:\.\d{3})+)(?:,(?<cents>\d{0,2}))?$/,
  /^(?<euros>[1-9]\d{0,2}(?:,\d{3})+)(?:\.(?<cents>\d{0,2}))?$/,
  /^(?<euros>[1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](?<cents>\d{0,2}))?$/,
];

/** Reads euros in German or English notation into a decimal string. Empty text yields `required`. */
export function parseAmountInput(text: string): AmountInputResult {
  if (!text.trim()) return { errorCode: 'required' };
  const numberText = text
    .replace(/€|euro?/i, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[.,][-–]+$/, '');
  if (!/^\d[\d.,'’ ]*$/.test(numberText)) return { errorCode: 'amount_invalid' };

  const match = AMOUNT_FORMATS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match) return { errorCode: 'amount_ambiguous' };
  const { euros = '', cents = '' } = match.groups ?? {};
  return { amount: `${euros.replace(/\D/g, '').replace(/^0+\B/, '')}.${cents.padEnd(2, '0')}` };
}

/** Returns the text that an amount field shows for the API's decimal string. */
export function formatAmountInput(amount: string, language: Language): string {
  const text = Number(amount).toFixed(2).replace(/\.00$/, '');
  return language === 'de' ? text.replace('.', ',') : text;
}
