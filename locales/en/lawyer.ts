import type * as de from '../de';

export const lawyer: typeof de.lawyer = {
  tabs: {
    pool: 'Pool',
    mandates: 'Mandates',
    mandatesWithNews: 'Mandates, {{count}} new',
    settings: 'Settings',
    file: 'File',
  },
  labels: {
    client: 'Client',
    opponent: 'Opposing party',
    reference: 'Case number',
    deadline: 'Filing deadline',
    acceptedOn: 'Accepted on',
    deletedOn: 'Deleted on',
  },
  unknownEmployer: 'Employer not stated',
  toMandates: 'Go to mandates',
  conflict: {
    title: 'Is there a conflict of interest?',
    message:
      'Check both parties against your mandates (§\u00a043a(4) BRAO). The file opens only after that.',
    unknownEmployer:
      'You will see the employer only in the letter. If that reveals a conflict, close the case with “No mandate”.',
    clear: 'No conflict, open the file',
    report: 'There is a conflict',
    confirmTitle: 'Close without a mandate?',
    confirmMessage:
      'The file stays closed to your firm. {{clientName}} learns only that there is no mandate, and can hand the case over again at once.',
    confirm: 'Close case',
  },
  declined: {
    title: 'Closed without a mandate',
    message: 'Your firm has not seen the file. The case can be handed over to another firm.',
  },
  deleted: {
    title: 'Client deleted case',
    message:
      'The file, chat and documents have been deleted. That does not end a mandate, so please rely on your own copy of the file.',
  },
  file: {
    postcode: 'Postcode {{postcode}}',
    postcodeWithoutPhone: 'Postcode {{postcode}} · no phone number',
    call: 'Call',
    cannotCall: 'This device cannot start a call.',
    note: 'Handover note',
    letter: 'The letter',
    facts: 'Facts read from the letter',
    factsHint: 'Each with its passage',
    omittedPages_one: 'One page of the PDF is missing here. Request it in full if you need it.',
    omittedPages_other:
      '{{count}} pages of the PDF are missing here. Request it in full if you need it.',
    corrections: 'Corrected by the client',
    correctedBeforeAcceptance: 'Before you accepted, and unchanged since.',
    correctedOn: 'Details changed on {{date}} at {{time}}',
    quotedAnswer: '“{{label}}”',
    correctedAnswers: 'Answers changed since you accepted: {{answers}}.',
    correctedFacts: 'Corrections to what the letter says are listed below.',
    correctedMessage: 'The deadline and checks were recalculated. Please check your diary.',
    noAnalysis: 'The letter was not machine-readable. The deadline rests on the day of receipt.',
    attackPoints: 'Points of attack',
    estimate: 'What the client sees',
    disclaimer: 'Automated first assessment. Please verify receipt and deadline yourself.',
    closedOn: 'Closed on {{date}}. Filing deadline: {{deadline}}.',
  },
  closing: {
    title: 'Close case',
    outcome: 'Outcome',
    consequence:
      'The client is told the outcome. The chat stays readable but takes no more messages. This cannot be undone.',
    deadlineRunning:
      'The filing deadline is still running, and no claim is recorded. The case can be handed over again only after “No mandate”.',
    confirm: 'Close for good',
    done: 'Case closed',
  },
  outcomes: {
    settled: { label: 'Settled', description: 'Agreement with the employer' },
    court: { label: 'Court', description: 'Pursued or decided in court' },
    withdrawn: { label: 'Withdrawn', description: 'No longer pursued' },
    no_mandate: { label: 'No mandate', description: 'The case can be handed over again' },
  },
  verification: {
    title: 'Verification pending',
    message:
      'We verify your firm, admission and specialist title before you see any case. This page then switches to the pool automatically.',
    nameMissing:
      'We verify your firm, admission and specialist title before you see any case. We still need your name for that.',
    name: 'Your name',
    nameHint: 'As in the register of lawyers. Your clients see it too.',
    saveName: 'Save name',
    nameSaved: 'Name saved',
    firm: 'Firm',
    barAdmission: 'Bar admission',
    specialistTitle: 'Specialist title',
    specialistField: 'Employment law',
    verified: 'Verified',
    pending: 'Pending',
    signOut: 'Sign out',
    contact: 'Contact details',
    revokedTitle: 'Access revoked',
    revokedMessage:
      'You no longer have access to the cases of {{firmName}}. Files, chats and downloads have been deleted from this device. If this is a mistake, contact us.',
  },
};
