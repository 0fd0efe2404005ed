import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  analyseCase,
  type CaseView,
  createCase,
  getCase,
  type NewCase,
  uploadPage,
} from '@/api/generated';

import type { TestUser } from './signIn';
import { expect } from './test';

/** A signed dismissal by a team lead, dated 4 March 2025 and effective 30 April 2025. */
export const DISMISSAL_PATH = path.join(__dirname, '../fixtures/dismissal.jpg');

/** Uploads the pages and waits for the analysis. By default the deadline is 26 March 2025, with two issues. */
export async function createAnalysedCase(
  { client }: TestUser,
  answers: Partial<NewCase> = {},
  pagePaths = [DISMISSAL_PATH],
): Promise<CaseView> {
  const body: NewCase = {
    id: randomUUID(),
    receivedDate: '2025-03-05',
    employmentStart: '2015-06-01',
    employerSize: 'over_20',
    worksCouncil: 'yes',
    signerIsPrincipal: 'no',
    monthlyGross: '4200',
    ...answers,
  };
  const request = { client, path: { case_id: body.id } };
  await createCase({ client, body });
  for (const pagePath of pagePaths) {
    const file = new File([await readFile(pagePath)], path.basename(pagePath));
    await uploadPage({ ...request, body: { id: randomUUID(), file } });
  }
  await analyseCase(request);

  const fetchCase = async () => (await getCase(request)).data;
  await expect
    .poll(async () => (await fetchCase()).status, { timeout: 60_000 })
    .not.toBe('analysing');
  return fetchCase();
}
