import { toTelephoneUrl } from './phoneNumber';

test.each([
  ['040 / 123-45', 'tel:04012345'],
  ['+49 (0)40 12345', 'tel:+494012345'],
  ['(0)40 12345', 'tel:04012345'],
])('%s is dialled as %s', (phoneNumber, expected) => {
  expect(toTelephoneUrl(phoneNumber)).toBe(expected);
});
