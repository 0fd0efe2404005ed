import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { dataDirectory } from './settings';

interface Mail {
  to: string;
  subject: string;
  body: string;
}

const MAIL_DIRECTORY = path.join(dataDirectory, 'mail');

/** Returns the mail that the development server has sent to `email`, oldest first. */
export function listMail(email: string): Mail[] {
  if (!existsSync(MAIL_DIRECTORY)) return [];
  return readdirSync(MAIL_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName): Mail => JSON.parse(readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8')))
    .filter((mail) => mail.to === email);
}

function listCodes(email: string): string[] {
  return listMail(email).flatMap((mail) => /\b\d{6}\b/.exec(mail.body)?.[0] ?? []);
}

/** Runs `requestCode` and returns the six-digit code that it causes to be sent to `email`. */
export async function receiveCode(email: string, requestCode: () => Promise<unknown>) {
  const previousCount = listCodes(email).length;
  await requestCode();
  await expect.poll(() => listCodes(email).length).toBeGreaterThan(previousCount);
  return listCodes(email).at(-1)!;
}
