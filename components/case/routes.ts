import { router } from 'expo-router';

export type CaseTab = 'result' | 'chat' | 'documents';

/** Returns the tab that a route parameter names, or the first one. */
export function parseCaseTab(parameter: string | undefined): CaseTab {
  return parameter === 'chat' || parameter === 'documents' ? parameter : 'result';
}

export function openCase(caseId: string, tab: CaseTab = 'result'): void {
  router.push({ pathname: '/cases/[caseId]', params: { caseId, tab } });
}

/** `subject` is the code of a check, an attack point or a fact topic. */
export function openEvidence(caseId: string, subject: string): void {
  router.push({ pathname: '/cases/[caseId]/evidence', params: { caseId, subject } });
}

export function openFacts(caseId: string): void {
  router.push({ pathname: '/cases/[caseId]/facts', params: { caseId } });
}

/** `topic` is a fact topic or an answer topic. */
export function openCorrection(caseId: string, topic: string): void {
  router.push({ pathname: '/cases/[caseId]/correction', params: { caseId, topic } });
}
