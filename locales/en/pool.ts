import type * as de from '../de';

export const pool: typeof de.pool = {
  title: 'Open cases',
  regions_one: 'Region {{regions}}',
  regions_other: 'Regions {{regions}}',
  order: { running: 'nearest deadline first', expired: 'most recent first' },
  lists: { label: 'State of the filing deadline', running: 'In time', expired: 'Expired' },
  lateAdmission:
    'The filing deadline of these cases has passed. Late admission under §\u00a05 KSchG may still be possible.',
  dateAndRegion: '{{date}} · Region\u00a0{{region}}',
  checks: {
    notice_period: 'Notice period',
    authority: 'Authority to sign',
    social_selection: 'Social selection',
    works_council: 'Works council',
    written_form: 'Written form',
  },
  noFindings: 'No formal flaw found',
  unreadable: 'Letter not readable',
  otherDocument: 'Not recognised as a dismissal',
  estimates: {
    high: 'High chances',
    medium: 'Medium chances',
    low: 'Low chances',
    none: 'No assessment',
  },
  noSeverance: 'No severance range',
  readAfterAccepting: 'Accept to read it',
  accept: 'Accept',
  acceptCase: 'Accept: deadline {{date}}, region {{region}}',
  unavailable: 'No longer open',
  listChanged: 'The list has just changed. Please check the case and tap again.',
  unconfirmed:
    'No answer from the server. If your acceptance arrived, the case is under “Mandates”.',
  offline: {
    title: 'The pool needs a connection',
    message: 'You can read your open mandates and recently opened files offline.',
  },
  emptyTitles: { running: 'No case is waiting', expired: 'No expired cases' },
  emptyMessage: 'New cases from your regions appear here automatically.',
};
