import type { CaseAnalysis, CorrectableFactsInput } from '@/api/generated';

import {
  FACT_TOPICS,
  type FactChoice,
  type FactName,
  type Facts,
  type FactTopic,
} from './factTopics';

export interface FactSelection {
  choice: FactChoice;
  date: string | null;
}

export function findFactTopic(code: string): FactTopic | undefined {
  return FACT_TOPICS.find((topic) => topic.code === code);
}

export function listFactNames(topic: FactTopic): string[] {
  return Object.keys(topic.defaults);
}

export function getSelection(topic: FactTopic, facts: Facts): FactSelection {
  const code = topic.getChoiceCode(facts);
  const choice = topic.choices.find((candidate) => candidate.code === code);
  if (!choice) throw new Error(`Topic ${topic.code} has no choice with the code ${code}`);
  return { choice, date: choice.dateFactName ? facts[choice.dateFactName] : null };
}

export function isSameSelection(first: FactSelection, second: FactSelection): boolean {
  return first.choice.code === second.choice.code && first.date === second.date;
}

export function isTopicCorrected(topic: FactTopic, analysis: CaseAnalysis): boolean {
  return analysis.correctedFactNames.some((name) => name in topic.defaults);
}

/** Returns the case's whole set of corrections without those of `topic`. */
export function removeCorrection(analysis: CaseAnalysis, topic: FactTopic): CorrectableFactsInput {
  const keptNames = analysis.correctedFactNames.filter((name) => !(name in topic.defaults));
  return Object.fromEntries(keptNames.map((name) => [name, analysis.facts[name as FactName]]));
}

/** Returns the case's whole set of corrections with `topic` set to `selection`. */
export function applyCorrection(
  analysis: CaseAnalysis,
  topic: FactTopic,
  selection: FactSelection,
): CorrectableFactsInput {
  const { choice, date } = selection;
  const otherCorrections = removeCorrection(analysis, topic);
  const isAsRead = isSameSelection(selection, getSelection(topic, analysis.readFacts));
  // The server takes a stored kind and end date as the owner's confirmation of a fixed term.
  if (isAsRead && choice.code !== 'fixed_term_end') return otherCorrections;
  return {
    ...otherCorrections,
    ...topic.defaults,
    ...choice.facts,
    ...(choice.dateFactName && { [choice.dateFactName]: date }),
  };
}
