import type * as de from '../de';

export const reminders: typeof de.reminders = {
  title: 'Reminders',
  schedule: '14, 7, 3 and 1 day before',
  promptTitle: 'Get deadline reminders?',
  promptMessage: '14, 7, 3 and 1 day before. The notification shows no names.',
  enable: 'Remind me',
  dismiss: 'Not now',
  enabled: 'We’ll remind you in time.',
  blocked:
    'Your phone blocks notifications from Dreiwochen, so we can’t remind you of your deadline.',
  openSystemSettings: 'Allow in phone settings',
  schedulingFailed:
    'The reminders could not be scheduled. Please add the deadline to your calendar.',
  lastDayTitle: 'Your deadline is today',
  filingTitle_one: 'Your deadline is tomorrow',
  filingTitle_other: '{{count}} days left until your deadline',
  filingBody: 'It ends on {{date}}. Tap to see what to do.',
  stepTitle: 'A step is still open',
  stepBody: 'It is due by {{date}}. Tap to see what to do.',
};
