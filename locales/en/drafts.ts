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
    beforeHandover:
      'Your changed pages haven’t been checked yet. If you hand over now, the firm sees the letter as it was, and we’ll add new pages to your documents.',
    unattached:
      'Your changed pages weren’t sent before the handover. You can add new pages to the documents.',
    attaching: 'We’re adding your new pages to the documents. The app needs a connection for that.',
    closed: 'The case is closed. Your changed pages are only on this phone.',
    open: 'Open pages',
    attach: 'Add to documents',
  },
  attachmentName: 'Dismissal page {{pageNumber}}',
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
