import { employeeProfileSchema, isConfirmationWord, lawyerProfileSchema } from './profile';

test('an employee may leave name and postcode blank', () => {
  expect(employeeProfileSchema.parse({ displayName: ' ', postcode: '' })).toEqual({
    displayName: '',
    postcode: '',
  });
});

test('an incomplete postcode is named as such', () => {
  const { error } = employeeProfileSchema.safeParse({ displayName: '', postcode: '2025' });

  expect(error?.issues.map((issue) => issue.message)).toEqual(['invalid_postcode']);
});

test('a lawyer needs a name', () => {
  expect(lawyerProfileSchema.safeParse({ displayName: ' ', postcode: '' }).success).toBe(false);
});

test.each([
  ['LÖSCHEN', true],
  [' löschen ', true],
  ['Loeschen', true],
  ['LO\u0308SCHEN', true],
  ['LÖSCHE', false],
  ['', false],
])('isConfirmationWord(%p) is %p', (text, expected) => {
  expect(isConfirmationWord(text, 'LÖSCHEN')).toBe(expected);
});
