import type * as de from '../de';

export const handover: typeof de.handover = {
  title: 'Hand over to lawyer',
  again: 'Hand over to another firm',
  submit: 'Hand over now',
  done: 'Case handed over',
  deadlineRuns: 'Handing over does not stop the filing deadline.',
  chatEnded: 'This chat has ended. You can still read it.',
  pool: {
    title: 'Firms in your region see',
    deadlineAndRegion: 'Deadline and first two postcode digits',
    checks: 'Results of the five checks, chances',
    noChecks: 'That there is no assessment',
    severance: 'The possible severance',
    anonymous: 'No name, no employer',
  },
  firm: {
    title: 'The accepting firm sees',
    contact: 'Name, postcode, phone and note',
    pages_one: 'Your letter ({{count}} page)',
    pages_other: 'Your letter ({{count}} pages)',
    attachments: 'All attachments',
    answers: 'Your answers',
    answersAndAnalysis: 'Your answers and the whole analysis',
    protections: 'Your special protection: {{protections}}',
    noEarlierChat: 'No earlier chat, no attachments',
  },
  fields: {
    name: 'Full name',
    postcode: 'Postcode',
    phone: 'Phone',
    note: 'Note',
    notePlaceholder: 'What should the firm know?',
  },
  firmCount_one: '{{count}} firm',
  firmCount_other: '{{count}} firms',
  noFirmTitle: 'No firm is available in this region',
  noFirmBeforeHandover:
    'You can still hand over, but for now nobody will see the case. Find a lawyer yourself or file the claim yourself, so that you do not miss the deadline.',
  costsTitle: 'Handing over is free',
  costs:
    'Costs arise only once you engage the firm, and it discusses them with you first. Legal expense insurance often pays. Otherwise you pay your own lawyer at first instance, even if you win.',
  consent:
    'I consent to this disclosure. That includes any health or trade union data that the letter or my documents may hold. I can withdraw the handover until a firm accepts.',
  invitation: {
    title: 'Talk to a law firm',
    message: 'Hand over your case. Once a firm accepts, you can chat with it here.',
    specialists: {
      title: 'People, not a chatbot',
      subtitle: 'Verified employment law specialists',
    },
    privacy: {
      title: 'Anonymous at first',
      subtitle: 'Only the accepting firm sees your name and file',
    },
    costs: { title: 'Free handover', subtitle: 'You learn of any fees beforehand' },
    afterAnalysis: 'You can hand over as soon as the check has finished.',
  },
  waiting: {
    title: 'Waiting for a firm',
    noFirmTitle: 'No firm available',
    firms_one: 'One firm in your region can see your case, without your name.',
    firms_other: '{{count}} firms in your region can see your case, without your name.',
    noFirm: 'No firm covers your region at present. Please do not wait for one.',
    notification: 'The chat opens once a firm accepts.',
  },
  withdrawal: {
    action: 'Withdraw handover',
    title: 'Withdraw the handover?',
    message: 'No firm will see the case any more. You can hand it over again at any time.',
    confirm: 'Withdraw',
    done: 'Handover withdrawn',
    tooLate: 'A firm has just accepted your case.',
  },
  accepted: {
    message: 'This firm accepted your case on {{date}}.',
    askWhoFiles: 'Use the chat to settle the costs and who files the claim.',
  },
  leaving: {
    action: 'No reply? Leave this firm',
    title: 'Leave this firm?',
    message:
      'The chat with {{firmName}} ends and stays readable. You can then hand the case over to another firm.\n\nIf you have already engaged the firm, this does not end the mandate. You need to tell the firm yourself.',
    confirm: 'Leave firm',
    done: 'You have left the firm',
  },
  outcomes: {
    settled: {
      title: 'Ended with a settlement',
      message: '{{firmName}} closed the case after an agreement with your employer.',
    },
    court: {
      title: 'Taken to court',
      message:
        '{{firmName}} closed the case here because it went to court. Please ask the firm directly about the proceedings.',
    },
    withdrawn: {
      title: 'No longer pursued',
      message:
        '{{firmName}} closed the case and takes no further action against the dismissal. If that was not agreed, please ask the firm at once.',
    },
    no_mandate: {
      title: 'No mandate',
      message:
        '{{firmName}} is not continuing your case here. That says nothing about your chances. You can hand it over to another firm straight away.',
    },
  },
};
