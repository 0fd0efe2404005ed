import type * as de from '../de';

export const evidence: typeof de.evidence = {
  pageLabel: 'Page of the letter with the passage highlighted',
  pages: 'Pages with highlighted passages',
  pageNumber: 'Page {{number}}',
  noPassageTitle: 'No highlighted passage',
  beforeCorrection: 'Read before the correction',
  correct: 'Misread? Correct it',
};
