import { i18n } from '.';
import * as de from './de';
import * as en from './en';
import { translateError } from './translateError';

function listPlaceholders(translations: object, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]): string[] =>
    typeof value === 'string'
      ? (value.match(/{{\w+|<\w+>/g) ?? []).map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('English uses the same placeholders and tags as German', () => {
  expect(new Set(listPlaceholders(en))).toEqual(new Set(listPlaceholders(de)));
});

describe('translateError', () => {
  const t = i18n.getFixedT('en');

  test('translates a field code', () => {
    expect(translateError(t, 'invalid_postcode')).toBe('A postcode has five digits.');
  });

  test('translates the code of a thrown error', () => {
    expect(translateError(t, { code: 'network' })).toBe(
      'Can’t reach the server. Please check your connection.',
    );
  });

  test.each([['unlisted_code'], ['toString'], [new TypeError('x is undefined')], [null]])(
    'gives the general sentence for %p',
    (error) => {
      expect(translateError(t, error)).toBe('Something went wrong. Please try again.');
    },
  );
});
