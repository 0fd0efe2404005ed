import type * as de from '../de';

export const analysing: typeof de.analysing = {
  title: 'We’re checking your letter',
  duration: 'This usually takes less than a minute.',
  uploading: 'Uploading',
  uploaded_one: '{{count}} page uploaded',
  uploaded_other: '{{count}} pages uploaded',
  read: 'Read the text',
  queued: 'Waiting in the queue',
  reading: 'Reading the text',
  check: 'Check five points',
  deadlineKnown: 'Your filing deadline is already set:',
  offline: 'The check continues. The result will appear once you’re back online.',
  delayed: {
    title: 'Analysis delayed – we’ll notify you',
    message: 'You can close the app. We’ll send you an e-mail as soon as the check has finished.',
  },
  delayedWithoutEmail: {
    title: 'Analysis delayed',
    message: 'You have turned e-mails off. Please look here again later.',
  },
  unreadable: {
    title: 'We couldn’t read the letter',
    message: 'A new photo usually helps. Your answers are kept.',
  },
  failed: {
    title: 'The check didn’t work',
    message: 'Please try again. Your pages and answers are kept.',
  },
  unfinished: {
    title: 'Not checked yet',
    message:
      'The upload wasn’t finished. Your answers are here. Add any missing pages and start the check.',
  },
  changePages: 'Add or change pages',
  samePages: 'With the same pages',
  retryLimit: 'You can repeat the check three times a day.',
};
