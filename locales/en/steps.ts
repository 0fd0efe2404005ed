import type * as de from '../de';

export const steps: typeof de.steps = {
  title: 'Next steps',
  forCase: 'For the case {{name}}',
  done: 'Completed',
  dueBy: 'By {{date}} at the latest',
  dueToday: 'Today, or by {{date}} at the latest',
  dueImmediately: 'Now, by {{date}} at the latest',
  passed: 'Overdue: do it now anyway',
  reason: 'Why it matters',
  markDone: 'Mark as done',
  markOpen: 'Not done after all',
  openDocument: 'Create the letter',
  showMore: 'Show {{count}} more steps',
  claim: {
    handOver: 'Get a lawyer',
    orFileYourself: 'Or file the claim on your own',
    choiceTitle: 'Who will file the claim?',
    handOverHint: 'This does not stop the deadline',
    keepDeadline: 'Meet the filing deadline',
    keepDeadlineHint: 'You can file without a lawyer',
    fileLate: 'Act now anyway',
    fileLateHint: 'The court can admit a late claim',
    withoutCheck: 'No need to wait for the check',
    askFirm: 'Discuss the claim with your firm',
    askFirmHint: 'Ask when it will be filed',
    filed: 'Arrived on {{date}}',
  },
  calendar: {
    title: 'Add deadline to calendar',
    subtitle: 'So that nothing slips',
    eventTitle: 'Last day of the deadline',
    eventNotes:
      'What counts is arrival by midnight German time, not posting. The app has the details.',
    denied: 'The calendar is blocked. Allow it in your phone’s settings.',
    outdated: {
      title: 'Your deadline has changed',
      message:
        'Your calendar may still show {{oldDates}}. The deadline is now {{date}}. Add the new deadline and delete the old entry.',
      dateSeparator: ' or ',
      add: 'Add the new deadline',
      dismiss: 'My calendar is correct',
    },
  },
  universal: {
    job_seeker_registration: {
      title: 'Register as job-seeking',
      dateText: 'Today if you can',
      action:
        'Register as job-seeking with the employment agency (Agentur für Arbeit): online, by phone or in person. Do so even if you file a claim.',
      reason:
        'You often have only three days. Registering late can cost you one week of unemployment benefit.',
      legalReference: '§ 38 Abs. 1, § 159 Abs. 6 SGB III',
    },
    sign_nothing: {
      title: 'Sign nothing',
      dateText: 'From now on',
      action:
        'At most, confirm that you received the letter. Sign no termination agreement and no waiver before you have taken advice.',
      reason:
        'You cannot withdraw a signature. It can cost you your claim and unemployment benefit.',
      legalReference: '§ 159 SGB III, BAG 6 AZR 75/18',
    },
  },
};
