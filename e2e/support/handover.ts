import {
  acceptCase,
  clearConflict,
  handOverCase,
  type HandoverRequest,
  type NewCase,
} from '@/api/generated';

import { createAnalysedCase } from './cases';
import { authenticateUser, type TestUser } from './signIn';

/** Puts the case into the pool of region 20, which the firms of `lawyer-a` and `lawyer-b` cover. */
export async function handOverToPool(
  { client }: TestUser,
  caseId: string,
  details: Partial<HandoverRequest> = {},
): Promise<void> {
  const body = { name: 'Jana Beispiel', postcode: '20257', hasConsent: true, ...details } as const;
  await handOverCase({ client, path: { case_id: caseId }, body });
}

/** Returns a new employee's case that `lawyer-a` has accepted and cleared of conflicts. */
export async function createAcceptedCase(
  answers: Partial<NewCase> = {},
  details: Partial<HandoverRequest> = {},
) {
  const employee = await authenticateUser();
  const lawyer = await authenticateUser('lawyer-a@example.com');
  const { id: caseId } = await createAnalysedCase(employee, answers);
  await handOverToPool(employee, caseId, details);
  const request = { client: lawyer.client, path: { case_id: caseId } };
  await acceptCase(request);
  await clearConflict(request);
  return { employee, lawyer, caseId };
}
