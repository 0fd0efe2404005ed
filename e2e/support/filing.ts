import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './test';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const EXTRACTION_SCRIPT = `import sys
from tests.export.pdf_text import extract_text
sys.stdout.buffer.write(extract_text(open(sys.argv[1], "rb").read()).encode())`;

/** Fills the text fields of one step of a document's form, by their labels. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

/** Presses "Create PDF", saves the download in the test's output directory and returns its text. */
export async function downloadDocumentText(page: Page): Promise<string> {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create PDF' }).click();
  const download = await downloadEvent;
  const pdfPath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(pdfPath);
  const options = { cwd: SERVER_DIRECTORY, encoding: 'utf8' } as const;
  return execFileSync('.venv/bin/python', ['-c', EXTRACTION_SCRIPT, pdfPath], options);
}
