import {
  type AnswerValues,
  createAnswersSchema,
  EMPTY_ANSWER_VALUES,
  getReceivedDateOptions,
  toAnswerValues,
} from './answers';

const schema = createAnswersSchema(getReceivedDateOptions('2025-03-10'));

const MINIMAL_VALUES: AnswerValues = {
  ...EMPTY_ANSWER_VALUES,
  receivedDate: '05.03.2025',
  employerSize: 'over_20',
  worksCouncil: 'yes',
  signerIsPrincipal: 'unknown',
};

function listErrors(changes: Partial<AnswerValues>) {
  const issues = schema.safeParse({ ...MINIMAL_VALUES, ...changes }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join()}: ${message}`);
}

test('sends omitted answers as null', () => {
  expect(schema.parse(MINIMAL_VALUES)).toMatchObject({
    receivedDate: '2025-03-05',
    employerName: null,
    employmentStart: null,
    monthlyGross: null,
    age: null,
    hasLegalInsurance: 'unknown',
  });
});

test.each<[Partial<AnswerValues>, string]>([
  [{ receivedDate: '' }, 'receivedDate: required'],
  [{ receivedDate: '11.03.2025' }, 'receivedDate: date_in_future'],
  [{ receivedDate: '09.03.2024' }, 'receivedDate: date_too_old'],
  [{ employerName: 'x'.repeat(201) }, 'employerName: too_long'],
  [{ employmentStart: '01.03.' }, 'employmentStart: date_incomplete'],
  [{ employmentStart: '04.03.1955' }, 'employmentStart: employment_start_implausible'],
  [{ employmentStart: '06.03.2026' }, 'employmentStart: employment_start_implausible'],
  [{ employerSize: null }, 'employerSize: choice_required'],
  [{ monthlyGross: '100.000,01' }, 'monthlyGross: salary_too_high'],
  [{ age: '13' }, 'age: age_out_of_range'],
  [{ age: '101' }, 'age: age_out_of_range'],
  [{ age: '40,5' }, 'age: age_out_of_range'],
  [
    { specialProtections: ['pregnancy'] },
    'hasSpecialProtectionConsent: protection_consent_required',
  ],
])('refuses %j', (changes, expectedError) => {
  expect(listErrors(changes)).toEqual([expectedError]);
});

test.each<Partial<AnswerValues>>([
  { receivedDate: '10.03.2025' },
  { receivedDate: '10.03.2024' },
  { employmentStart: '05.03.2026' },
  { monthlyGross: '100.000' },
  { monthlyGross: '0' },
  { age: '14' },
])('accepts the limit %j', (changes) => {
  expect(listErrors(changes)).toEqual([]);
});

test('keeps a saved received date valid after more than a year', () => {
  const laterSchema = createAnswersSchema(getReceivedDateOptions('2026-06-01', '2025-03-05'));

  expect(laterSchema.parse(MINIMAL_VALUES).receivedDate).toBe('2025-03-05');
});

test('reads stored answers back unchanged', () => {
  const answers = schema.parse({
    ...MINIMAL_VALUES,
    employmentStart: '01.03.2005',
    monthlyGross: '4.200,50',
    age: '47',
    specialProtections: ['care_leave'],
    hasSpecialProtectionConsent: true,
  });

  expect(schema.parse(toAnswerValues(answers, 'de'))).toEqual(answers);
});
