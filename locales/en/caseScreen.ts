import type * as de from '../de';

export const caseScreen: typeof de.caseScreen = {
  untitled: 'Your case',
  tabs: {
    label: 'Sections of the case',
    result: 'Result',
    chat: 'Chat',
    documents: 'Documents',
  },
  menuTitle: 'Case {{reference}}',
  reviewDetails: 'Review details',
  missingTitle: 'This case no longer exists',
  missingMessage: 'It was deleted, or it belongs to another account.',
  toOverview: 'Go to overview',
  delete: 'Delete case',
  deleteTitle: 'Delete this case?',
  deleteLoss:
    'The letter, your details, the result and all messages and documents will be deleted. This cannot be undone.',
  deleteFromPool: 'No law firm can see or accept the case after that.',
  deleteWithFirm:
    '{{firmName}} will see only that you deleted the case. The firm keeps its own file. Deleting does not end a mandate.',
  deleteDeadline: 'The filing deadline keeps running, but we will no longer remind you.',
  deleteConfirm: 'Delete for good',
  deleted: 'Case deleted',
};
