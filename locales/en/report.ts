import type * as de from '../de';

export const report: typeof de.report = {
  action: 'Report chat',
  explanation:
    'The operator of Dreiwochen sees only this text, not the chat. With it come your e-mail address, the firm and the case number. The other party does not see your report.',
  text: 'What happened?',
  submit: 'Send report',
  sent: 'Your report has arrived.',
};
