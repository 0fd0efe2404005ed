import type { CorrectableFactsOutput } from '@/api/generated';
import { DISMISSAL_KINDS } from '@/lib/filingForm';
import type { facts as texts } from '@/locales/de';

export type Facts = CorrectableFactsOutput;
export type FactName = keyof Facts;
type ChoiceCode = keyof typeof texts.choices;
type FlagName = { [Name in FactName]: Facts[Name] extends boolean ? Name : never }[FactName];

export interface FactChoice {
  code: ChoiceCode;
  /** The values that differ from the topic's `defaults`. */
  facts: Partial<Facts>;
  /** The fact that takes the date which is entered with this choice. */
  dateFactName?: 'noticeDate' | 'effectiveDate' | 'fixedTermEndDate';
}

/** Related facts that one choice sets together, so that no contradictory combination is stored. */
export interface FactTopic {
  code: keyof typeof texts.topics;
  /** Every fact of the topic. */
  defaults: Partial<Facts>;
  choices: FactChoice[];
  /** Read facts can match several choices; the precedence is that of the server's checks. */
  getChoiceCode(facts: Facts): ChoiceCode;
}

function createFlagTopic(name: FlagName & FactTopic['code']): FactTopic {
  return {
    code: name,
    defaults: { [name]: false },
    choices: [
      { code: 'yes', facts: { [name]: true } },
      { code: 'no', facts: {} },
    ],
    getChoiceCode: (facts) => (facts[name] ? 'yes' : 'no'),
  };
}

const kindTopic: FactTopic = {
  code: 'kind',
  defaults: { documentKind: 'dismissal', dismissalKind: null, fixedTermEndDate: null },
  choices: [
    ...DISMISSAL_KINDS.map((code) => ({ code, facts: { dismissalKind: code } })),
    {
      code: 'fixed_term_end',
      facts: { documentKind: 'fixed_term_end' },
      dateFactName: 'fixedTermEndDate',
    },
    ...(['termination_agreement', 'warning', 'resignation_confirmation', 'other'] as const).map(
      (code) => ({ code, facts: { documentKind: code } }),
    ),
  ],
  getChoiceCode: ({ documentKind, dismissalKind }) =>
    documentKind === 'dismissal' ? (dismissalKind ?? 'ordinary') : documentKind,
};

const noticeDateTopic: FactTopic = {
  code: 'noticeDate',
  defaults: { noticeDate: null },
  choices: [
    { code: 'date', facts: {}, dateFactName: 'noticeDate' },
    { code: 'not_stated', facts: {} },
  ],
  getChoiceCode: ({ noticeDate }) => (noticeDate ? 'date' : 'not_stated'),
};

const endDateTopic: FactTopic = {
  code: 'endDate',
  defaults: { effectiveDate: null, mentionsNextPossibleDate: false },
  choices: [
    { code: 'date', facts: {}, dateFactName: 'effectiveDate' },
    {
      code: 'date_or_next_possible',
      facts: { mentionsNextPossibleDate: true },
      dateFactName: 'effectiveDate',
    },
    { code: 'next_possible', facts: { mentionsNextPossibleDate: true } },
    { code: 'not_stated', facts: {} },
  ],
  getChoiceCode({ effectiveDate, mentionsNextPossibleDate }) {
    if (effectiveDate) return mentionsNextPossibleDate ? 'date_or_next_possible' : 'date';
    return mentionsNextPossibleDate ? 'next_possible' : 'not_stated';
  },
};

const reasonTopic: FactTopic = {
  code: 'reason',
  defaults: { reason: 'none' },
  choices: [
    ...(['operational', 'conduct', 'personal'] as const).map((code) => ({
      code,
      facts: { reason: code },
    })),
    { code: 'not_stated', facts: {} },
  ],
  getChoiceCode: ({ reason }) => (reason === 'none' ? 'not_stated' : reason),
};

const powerOfAttorneyTopic: FactTopic = {
  code: 'powerOfAttorney',
  defaults: { powerOfAttorney: 'none' },
  choices: [
    ...(['enclosed', 'copy', 'mentioned'] as const).map((code) => ({
      code,
      facts: { powerOfAttorney: code },
    })),
    { code: 'not_mentioned', facts: {} },
  ],
  getChoiceCode: ({ powerOfAttorney }) =>
    powerOfAttorney === 'none' ? 'not_mentioned' : powerOfAttorney,
};

const worksCouncilTopic: FactTopic = {
  code: 'worksCouncil',
  defaults: {
    mentionsWorksCouncil: false,
    mentionsWorksCouncilHearing: false,
    mentionsWorksCouncilObjection: false,
    worksCouncilHearingNotHeld: false,
  },
  choices: [
    { code: 'heard', facts: { mentionsWorksCouncil: true, mentionsWorksCouncilHearing: true } },
    {
      code: 'objected',
      facts: {
        mentionsWorksCouncil: true,
        mentionsWorksCouncilHearing: true,
        mentionsWorksCouncilObjection: true,
      },
    },
    { code: 'not_heard', facts: { mentionsWorksCouncil: true, worksCouncilHearingNotHeld: true } },
    { code: 'mentioned_without_hearing', facts: { mentionsWorksCouncil: true } },
    { code: 'not_mentioned', facts: {} },
  ],
  getChoiceCode(facts) {
    if (facts.worksCouncilHearingNotHeld) return 'not_heard';
    if (facts.mentionsWorksCouncilObjection) return 'objected';
    if (facts.mentionsWorksCouncilHearing) return 'heard';
    return facts.mentionsWorksCouncil ? 'mentioned_without_hearing' : 'not_mentioned';
  },
};

const signatureTopic: FactTopic = {
  code: 'signature',
  defaults: {
    hasHandwrittenSignature: false,
    isElectronicDelivery: false,
    isAdvanceElectronicCopy: false,
    hasSignatureSubstitute: false,
    isSignatureAreaMissing: false,
  },
  choices: [
    { code: 'signed', facts: { hasHandwrittenSignature: true } },
    { code: 'unsigned', facts: {} },
    { code: 'signature_substitute', facts: { hasSignatureSubstitute: true } },
    { code: 'electronic', facts: { isElectronicDelivery: true } },
    {
      code: 'advance_copy',
      facts: { hasHandwrittenSignature: true, isAdvanceElectronicCopy: true },
    },
    { code: 'signature_area_missing', facts: { isSignatureAreaMissing: true } },
  ],
  getChoiceCode(facts) {
    if (facts.isAdvanceElectronicCopy && facts.hasHandwrittenSignature) return 'advance_copy';
    if (facts.isElectronicDelivery) return 'electronic';
    if (facts.hasSignatureSubstitute) return 'signature_substitute';
    if (facts.isSignatureAreaMissing) return 'signature_area_missing';
    return facts.hasHandwrittenSignature ? 'signed' : 'unsigned';
  },
};

/** The topics that apply to every kind of document. */
export const GENERAL_TOPICS = [kindTopic, noticeDateTopic];
export const DISMISSAL_TOPICS = [
  endDateTopic,
  reasonTopic,
  signatureTopic,
  powerOfAttorneyTopic,
  worksCouncilTopic,
];
/** Circumstances that few dismissals mention. */
export const FLAG_TOPICS = (
  [
    'signerHasKnownRole',
    'offersSeveranceForNotSuing',
    'officialConsentMentioned',
    'mentionsBusinessTransfer',
    'mentionsMassDismissal',
    'mentionsFixedTerm',
  ] as const
).map(createFlagTopic);
export const FACT_TOPICS = [...GENERAL_TOPICS, ...DISMISSAL_TOPICS, ...FLAG_TOPICS];
