import { formatAmountInput, parseAmountInput } from './amountInput';

test.each([
  ['4200', '4200.00'],
  ['4.200', '4200.00'],
  ['4,200', '4200.00'],
  ['4 200', '4200.00'],
  ['4\u202f200,5', '4200.50'],
  ['4200,50', '4200.50'],
  ['4200.50', '4200.50'],
  ['4.200,50 €', '4200.50'],
  ['4,200.50', '4200.50'],
  ['€4,200.50', '4200.50'],
  ['4.200,- EUR', '4200.00'],
  [' 4200 Euro ', '4200.00'],
  ['4200,', '4200.00'],
  ['100.000', '100000.00'],
  ['0', '0.00'],
  ['0520', '520.00'],
])('reads %p as %s', (text, expectedAmount) => {
  expect(parseAmountInput(text)).toEqual({ amount: expectedAmount });
});

test.each(['4.200.50', '4,200,50', '4200,505', '42.00,50', '0.500', '42 00'])(
  'refuses %p as ambiguous',
  (text) => {
    expect(parseAmountInput(text)).toEqual({ errorCode: 'amount_ambiguous' });
  },
);

test.each(['-4200', '4k', '$4200', '3000-4000', '1e3', '€'])('refuses %p as no amount', (text) => {
  expect(parseAmountInput(text)).toEqual({ errorCode: 'amount_invalid' });
});

test.each([
  ['4200.00', 'de', '4200'],
  ['4200.5', 'de', '4200,50'],
  ['4200.50', 'en', '4200.50'],
] as const)('shows %s in %s as %s', (amount, language, expectedText) => {
  expect(formatAmountInput(amount, language)).toBe(expectedText);
});
