import type * as de from '../de';

export const result: typeof de.result = {
  deadlineKeepsRunning:
    'Only a claim at the court meets the deadline. Handover, acceptance, negotiating or waiting for your insurer do not stop it.',
  lateAdmission: 'What is still possible',
  finishedDeadline: 'Filing deadline: {{date}}',
  finishedMessage:
    'If anything is still open for you, ask the firm at once: only a claim at the court meets the deadline.',
  continuedElsewhere: 'This case continues as a new case. You will find the filing deadline there.',
  openSuccessor: 'Open the new case',
  chances: 'Chances of success',
  severance: 'Possible severance (gross)',
  addSalary: 'Enter your salary',
  attackPointCount_one: '{{count}} point of attack',
  attackPointCount_other: '{{count}} points of attack',
  attackPoints: 'Where you can challenge it',
  noAttackPointsTitle: 'No formal flaw found',
  noAttackPointsMessage: 'The dismissal may still be invalid. A law firm can check that.',
  checks: 'Five checks',
  verdict: {
    issue: 'Issue',
    unclear: 'Unclear',
    pass: 'Pass',
  },
  showPassage: 'Show the passage in the letter',
  noPassage: 'We marked no passage in the letter for this.',
  readCorrectly: 'Read correctly?',
  readCorrectlyHint: 'Check what we read',
  kindHint: 'What this means for you',
  notes: 'Good to know',
  notesHint: 'Costs and further notes',
  secondDismissal: 'Another dismissal?',
  secondDismissalHint: 'Each has its own deadline',
  secondDismissalText:
    'A second dismissal must also be challenged within three weeks. Start a case of its own for it.',
  scanSecondDismissal: 'Scan another dismissal',
  omittedPages_one:
    'We did not read one page of your PDF, because we check six at most. What it says is missing from the result.',
  omittedPages_other:
    'We did not read {{count}} pages of your PDF, because we check six at most. What they say is missing from the result.',
  noAnalysisTitle: 'No automated check',
  noAnalysisMessage:
    'There is no assessment of this letter. The filing deadline applies all the same.',
  shortDisclaimer: 'Non-binding first assessment, not legal advice',
  dateQuestionTitle: 'Is the day you received it right?',
  correctDate: 'Correct the date',
  confirmDate: 'It is right',
  correctKind: 'Correct the kind of letter',
  confirmFixedTerm: 'Confirm fixed term and end date',
  rescan: 'Scan again',
};
