import type * as de from '../de';

export const drafts: typeof de.drafts = {
  untitled: 'New letter',
  noDeadline:
    'Your three weeks are already running. Enter the day the letter arrived to see your deadline.',
  edit: 'Edit',
  editing: {
    status: 'Draft',
    action: 'Continue',
    title: 'Not checked yet',
    message: 'Your pages and answers are saved on this phone.',
  },
  uploading: { status: 'Uploading', action: 'View progress' },
  waiting: {
    status: 'Waiting to upload',
    action: 'View progress',
    title: 'Saved, waiting to upload',
    message: 'We’ll upload and check your letter as soon as the app is connected again.',
  },
  refused: {
    status: 'Not sent',
    action: 'Open draft',
    title: 'Sending didn’t work',
    message: 'Your pages and answers are still here.',
  },
  rescan: {
    unsent: 'You have changed pages, but not yet sent them to be checked.',
    waiting: 'We’ll check your letter again as soon as the app is connected.',
    open: 'Open pages',
  },
  confirmDiscard: 'Discard',
  discard: {
    label: 'Discard draft',
    title: 'Discard this draft?',
    message: 'Its pages and answers will be deleted for good. Your filing deadline keeps running.',
  },
  discardRescan: {
    label: 'Discard changes',
    title: 'Discard your changes?',
    message: 'Pages that haven’t been uploaded yet will be deleted. Your case stays.',
  },
};
