import { emailSchema, parseCodeInput } from './signIn';

test.each([
  ['123', '12', '123'],
  ['1', '12', '1'],
  ['1234567', '123456', '123456'],
  ['123 456', '', '123456'],
  ['Valid for 10 minutes: 654321.', '', '654321'],
  ['12654321', '12', '654321'],
])('the input %p after %p gives the code %p', (text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});

test('an address with umlauts and surrounding spaces is accepted', () => {
  expect(emailSchema.parse(' jörg@müller.example ')).toBe('jörg@müller.example');
});
