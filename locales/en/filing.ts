import type * as de from '../de';

export const filing: typeof de.filing = {
  title: 'Template',
  kinds: {
    claim: 'Claim',
    authority_rejection: 'Rejection',
    pregnancy_notice: 'Notice',
    disability_notice: 'Notice',
  },
  fileYourself: 'File the claim yourself',
  templateAndInstructions: 'Template and instructions',
  instructions: 'How to do it',
  employerLetters: 'Letters to your employer',
  findCourt: 'Look up your labour court',
  fillIn: 'Fill in the template',
  createPdf: 'Create PDF',
  shortNotice: 'A template in German, not legal advice.',
  heldByFirm:
    'A firm has accepted your case. Talk to them before you hand in anything yourself. They record the claim’s arrival at the court.',
  notApplicable: 'This template does not fit your details',
  notApplicableMessage:
    'Your result shows which letters apply to you. You can also change your details there.',
  courtOfficeFallback:
    'You can do without the template: the labour court’s filing office (Rechtsantragstelle) records your claim free of charge. Bring your ID, the letter, your contract and your last payslip.',
  draft: {
    complete: {
      message:
        'You don’t have to wait for the check of your letter. We save your details to your account and fill them into the template.',
      action: 'Open the template',
    },
    incomplete: {
      message: 'The template needs a few details about your dismissal first.',
      action: 'Complete your details',
    },
  },
  offer: {
    fewDaysLeft: {
      title: 'Time is running out',
      message: 'Your claim must reach the court in time. You need no lawyer for it.',
    },
    lastDay: {
      title: 'File today',
      message: 'Hand the claim in at the court or fax it. The post is too slow now.',
    },
    noFirm: {
      title: 'Don’t wait any longer',
      message:
        'No firm has accepted so far. Meet the deadline yourself. A firm can still take over later.',
    },
    passed: {
      title: 'Act now anyway',
      message:
        'The court can admit a late claim if you were prevented through no fault of your own.',
    },
  },
  record: {
    open: {
      title: 'Claim already at the court?',
      subtitle: 'Record the day it arrived',
    },
    recorded: {
      title: 'Arrival at the court',
      subtitle: 'Change or remove the date',
    },
    title: 'Arrival at the court',
    explanation: 'What counts is the day the claim reached the court. Posting it is not enough.',
    label: 'Arrived on',
    hint: 'This ends the countdown and the reminders of the filing deadline.',
    undo: 'Remove the date',
  },
  steps: {
    employee: {
      title: 'Your address',
      explanation:
        'What you enter here is saved on your phone. Our server makes the PDF from it and keeps nothing.',
    },
    employer: {
      title: 'Your employer',
      explanation: 'Check the name and legal form against your contract. A PO box is not enough.',
    },
    court: {
      title: 'The labour court',
      explanation: 'Choose the court for your place of work or your employer’s registered office.',
    },
    job: {
      title: 'Your job',
      explanation: 'The claim states these details. Please check them.',
    },
    dismissal: {
      title: 'The dismissal',
      explanation: 'Put the letter beside you and compare.',
    },
    authority: {
      title: 'The power of attorney',
      explanation: 'The rejection rests on the original having been missing.',
    },
    maternity: {
      title: 'Your maternity protection',
      explanation: 'What counts is the day you received the dismissal.',
    },
    disability: {
      title: 'Your protection',
      explanation: 'You don’t have to name a diagnosis.',
    },
  },
  labels: {
    employeeName: 'Full name',
    employerName: 'Name with legal form',
    courtName: 'Name of the court',
    employeeStreet: 'Street and number',
    employeePostcode: 'Postcode',
    employeeCity: 'Town',
    employerStreet: 'Street and number',
    employerPostcode: 'Postcode',
    employerCity: 'Town',
    courtStreet: 'Street and number',
    courtPostcode: 'Postcode',
    courtCity: 'Town',
    employerRepresentative: 'Represented by',
    jobTitle: 'Employed as',
    employmentStart: 'Employed since',
    monthlyGross: 'Monthly gross salary',
    employerSize: 'Staff at your workplace',
    worksCouncil: 'Is there a works council?',
    specialProtections: 'Name special protection in the claim',
    dismissalKind: 'Kind of dismissal',
    isAcceptedUnderReservation: 'Have you accepted under reservation?',
    noticeDate: 'Date on the dismissal',
    effectiveDate: 'End date in the letter',
    isSignedOriginalMissing: 'Is a signed original missing?',
    authorityRejectionDate: 'Rejected on',
    signerName: 'Signed by',
    isOriginalPowerOfAttorneyMissing: 'No original power of attorney',
    maternityStatus: 'What applied on that day?',
    maternityDate: 'Date',
    isMaternityProofEnclosed: 'I am enclosing proof',
    disabilityStatus: 'What applies?',
    isDisabilityProofEnclosed: 'I am enclosing proof',
  },
  hints: {
    noticeDate: 'Leave it empty only if the letter has no date.',
    employerRepresentative:
      'Role in German and name, such as “Geschäftsführer\u00A0…”; usually at the foot of the letterhead. Leave it empty for a sole trader.',
    courtName: 'Arbeitsgericht …',
    jobTitle: 'In German, as in your contract, such as “Disponentin”.',
    specialProtections:
      'Your employer receives the claim. The court can only consider a protection that you name.',
    isAcceptedUnderReservation: '“Yes” only if you have told your employer so.',
    effectiveDate: 'The end date of the fallback dismissal with notice.',
    isSignedOriginalMissing:
      '“Yes” if you only have an e-mail, a copy or a letter without a handwritten signature.',
    authorityRejectionDate:
      'Only if you rejected the dismissal in writing for lack of a power of attorney.',
    isOriginalPowerOfAttorneyMissing: 'No hand-signed power of attorney came with the dismissal.',
    proof: 'You can also hand it in later.',
  },
  choices: {
    pregnant: 'I was pregnant',
    gave_birth: 'I had given birth in the 4 months before',
    miscarriage: 'I had a miscarriage after week 12 in the 4 months before',
    severely_disabled: 'I am severely disabled (degree of 50 or more)',
    equal_status: 'I have equal status (gleichgestellt)',
  },
  maternityDates: {
    pregnant: 'Due date',
    gave_birth: 'Date of the birth',
    miscarriage: 'Date of the miscarriage',
  },
  ready: {
    title: 'Your PDF is ready',
    message: 'Nothing has been sent yet.',
    shareAgain: 'Open the PDF again',
    court: {
      sign: {
        title: 'Print three copies and sign',
        text: 'Attach a copy of the dismissal to each.',
      },
      deliver: {
        title: 'Hand it in at the court, or fax it',
        text: 'Only its arrival counts. An e-mail is not enough.',
      },
      followUp: {
        title: 'Record its arrival in the app',
        text: 'Until then your countdown keeps running.',
      },
    },
    employer: {
      sign: {
        title: 'Print and sign',
        text: 'By hand. Keep a copy.',
      },
      deliver: {
        title: 'Deliver it with proof',
        text: 'What counts is the day the original reaches your employer.',
      },
      followUp: {
        title: 'File the claim as well',
        text: 'This letter does not stop the filing deadline.',
      },
    },
  },
};
