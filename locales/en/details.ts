import type * as de from '../de';

export const details: typeof de.details = {
  title: 'Details',
  submit: 'Check letter',
  checkField: 'Please check: {{label}}',
  labels: {
    receivedDate: 'Received on',
    employerName: 'Employer',
    employmentStart: 'Employed since',
    employerSize: 'Staff at your workplace',
    worksCouncil: 'Is there a works council?',
    signerIsPrincipal: 'Signed by the owner or a managing director?',
    monthlyGross: 'Monthly gross salary',
    age: 'Age',
    specialProtections: 'Special protection',
    hasSpecialProtectionConsent: 'Consent',
    hasLegalInsurance: 'Legal expense insurance',
  },
  received: {
    title: 'When did you receive the letter?',
    explanation:
      'What counts is the day it was handed to you or was in your letterbox, even if you were away or ill.',
    dayChoice: 'Day of receipt',
    otherDay: 'Another day',
    hint: 'If in doubt, choose the earlier day.',
  },
  workplace: {
    title: 'Your workplace',
    employerNameHint: 'If left empty, we read the name from the letter.',
    startHint:
      'Include an apprenticeship directly before, and time before a business transfer. Without a date we can’t check the notice period.',
    sizeHint:
      'Staff count as 0.5 up to 20 hours a week, and as 0.75 up to 30. Apprentices don’t count.',
    signerHint: 'If “i. A.”, “i. V.” or “ppa.” stands by the name, it was someone else.',
    salaryHint: 'We use it to work out a possible severance payment.',
    ageUnit: 'years',
  },
  sizes: { up_to_10: 'up to 10', '11_to_20': '11–20', over_20: 'over 20' },
  protection: {
    title: 'Does any of this apply to you?',
    explanation:
      'If so, you have special protection against dismissal. This step is optional: you can leave it all empty.',
    consent:
      'I explicitly consent to Dreiwochen processing these details, including those about my health, for the check (Art. 9 GDPR). A law firm sees them only once I hand over the case and it accepts. I can withdraw at any time by removing the selection.',
    insuranceHint: 'It often covers the lawyer’s fees.',
  },
  protections: {
    pregnancy: {
      label: 'Pregnancy',
      description: 'Also 4 months after the birth, or after a miscarriage past week 12',
    },
    parental_leave: {
      label: 'Parental leave',
      description: 'Ongoing, or requested and starting soon',
    },
    care_leave: { label: 'Care leave', description: 'Ongoing, or announced and starting soon' },
    severe_disability: {
      label: 'Severe disability',
      description: 'Degree of 50 or more, or equal status',
    },
    works_council_member: {
      label: 'On the works council',
      description: 'Also 1 year after your term, or 6 months after standing for election',
    },
    apprentice: { label: 'Apprenticeship', description: 'With a vocational training contract' },
  },
};
