import type * as de from '../de';

export const home: typeof de.home = {
  scan: 'Scan letter',
  pickFile: 'Choose a photo or PDF',
  emptyTitle: 'No dismissal recorded yet',
  emptyMessage:
    'Photograph the letter. You’ll see your filing deadline at once, and where the letter can be challenged.',
  noOpenTitle: 'No open case',
  noOpenMessage: 'If you get another dismissal, scan it at once. Each has its own deadline.',
  privacy: 'Only you can see your case',
  status: {
    draft: 'Draft',
    analysing: 'Being checked',
    analysed: 'Checked',
    analysis_failed: 'Not checked',
    handed_over: 'Handed over',
    accepted: 'Accepted',
    closed: 'Closed',
  },
  action: {
    draft: 'Open case',
    analysing: 'View progress',
    analysed: 'View result',
    analysis_failed: 'Scan again',
    handed_over: 'Open case',
    accepted: 'Open case',
    closed: 'No mandate: what to do next',
  },
  openChat: 'Open chat',
  unreadCount_one: '{{count}} new message',
  unreadCount_other: '{{count}} new messages',
  finishedCases: 'Earlier cases',
  continuedElsewhere: 'Continued as a new case',
};
