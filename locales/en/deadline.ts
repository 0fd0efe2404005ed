import type * as de from '../de';

export const deadline: typeof de.deadline = {
  dayUnit_one: 'day',
  dayUnit_other: 'days',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  lastDay: 'Last day',
  passed: 'Deadline passed',
  endsOn: 'Filing deadline is <strong>{{date}}</strong>',
  endsToday: 'Filing deadline is midnight today, German time:\n<strong>{{date}}</strong>',
  endedOn: 'Filing deadline was <strong>{{date}}</strong>',
  lateAdmission: 'A lawyer may still check late admission.',
  ifDismissal: 'If this is a dismissal:',
  claimFiled: 'Claim filed',
  claimFiledOn: 'At the court since <strong>{{date}}</strong>',
  claimFiledLate:
    'That was after the filing deadline of {{date}}. A lawyer may still check late admission.',
};
