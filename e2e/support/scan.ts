import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

const LETTER_PHOTO = path.join(__dirname, '../fixtures/camera.mjpeg');

/** Photographs the camera's letter `pageCount` times, and ends on the page review. */
export async function capturePages(page: Page, pageCount: number): Promise<void> {
  await page.getByRole('button', { name: 'Scan letter' }).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await page.getByRole('button', { name: 'Take photo' }).click();
    await expect(page.getByRole('button', { name: `Done (${pageNumber})` })).toBeEnabled();
  }
  await page.getByRole('button', { name: `Done (${pageCount})` }).click();
}

export async function pickLetterFromGallery(page: Page, imagePath = LETTER_PHOTO): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  const buffer = readFileSync(imagePath);
  await (await fileChooser).setFiles({ name: 'letter.jpg', mimeType: 'image/jpeg', buffer });
}

export async function chooseAnswer(page: Page, question: string, answer: string): Promise<void> {
  const group = page.getByRole('radiogroup', { name: question });
  await group.getByRole('radio', { name: answer, exact: true }).click();
}

/** Goes from the page review to the form's last step, with the required answers only. */
export async function fillRequiredDetails(page: Page, receivedDate: string): Promise<void> {
  const continueButton = page.getByRole('button', { name: 'Continue', exact: true });
  await continueButton.click();
  await page.getByRole('textbox', { name: 'Received on' }).fill(receivedDate);
  await continueButton.click();
  await chooseAnswer(page, 'Staff at your workplace', 'over 20');
  await chooseAnswer(page, 'Is there a works council?', 'No');
  await chooseAnswer(page, 'Signed by the owner or a managing director?', 'Yes');
  await continueButton.click();
}

export async function submitDetails(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Check letter' }).click();
}
