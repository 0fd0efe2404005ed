import { ANSWER_STEPS } from '@/lib/answers';

const [received, workplace, protection] = ANSWER_STEPS;

/** The form's fields, by the step in which the owner corrects them. */
export const ANSWER_TOPICS = { received, workplace, protection };

export type AnswerTopic = keyof typeof ANSWER_TOPICS;

export function isAnswerTopic(code: string): code is AnswerTopic {
  return Object.hasOwn(ANSWER_TOPICS, code);
}
