import type * as de from '../de';

export const mandates: typeof de.mandates = {
  lists: { label: 'State of the mandates', open: 'Open', closed: 'Closed', deleted: 'Deleted' },
  searchLabel: 'Search by name, employer or case number',
  searchPlaceholder: 'Name, employer, number',
  clearSearch: 'Clear search',
  mine: 'Mine',
  mineLabel: 'Only my mandates',
  unread: 'Unread',
  unreadLabel: 'Only mandates with unread messages',
  against: 'against {{employerName}}',
  conflictPending: 'Conflict check pending',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  recentDeletionsTitle_one: 'Client deleted case',
  recentDeletionsTitle_other: 'Clients deleted cases',
  recentDeletions_one: 'Case {{references}}. Please check the deadline against your own file.',
  recentDeletions_other: 'Cases {{references}}. Please check the deadlines against your own files.',
  showDeletions: 'View',
  resetFilter: 'Reset filter',
  toPool: 'Go to the pool',
  empty: {
    open: {
      title: 'No open mandates',
      message: 'Cases that your firm accepts in the pool are listed here.',
    },
    closed: { title: 'No closed mandates', message: 'Closed cases stay readable here.' },
    deleted: {
      title: 'No deleted case',
      message: 'If a client deletes an accepted case, you will see it here.',
    },
    filtered: { title: 'No match', message: 'No mandate here matches the search and filter.' },
  },
};
