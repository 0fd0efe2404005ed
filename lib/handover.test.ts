import { handoverSchema } from './handover';

const VALUES = { name: 'Jana Beispiel', postcode: '01067', phone: '', note: '', hasConsent: true };

const parse = (overrides: object) => handoverSchema.safeParse({ ...VALUES, ...overrides });

test.each([
  ['\u202a+49\u00a0171\u20111234567\u202c', '+49 171-1234567'],
  ['(+49) 40 123456', '+49 40 123456'],
  ['  ', ''],
])('the phone number %j is sent as %j', (phone, expected) => {
  expect(parse({ phone }).data?.phone).toBe(expected);
});

test('a note may hold 1,000 characters that take two code units each', () => {
  expect(parse({ note: '😀'.repeat(1000) }).success).toBe(true);
});

test.each([
  ['name', ' ', 'required'],
  ['postcode', '1067', 'invalid_postcode'],
  ['phone', 'mornings', 'invalid_phone'],
  ['note', 'x'.repeat(1001), 'too_long'],
])('an invalid %s is refused', (field, value, expected) => {
  expect(parse({ [field]: value }).error?.issues[0]?.message).toBe(expected);
});
