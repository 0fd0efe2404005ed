import type { Page } from '@playwright/test';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns a one-page PDF whose content stream holds `paddingBytes` of white space. */
export function createPdf(name: string, paddingBytes = 100): TestFile {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R >>',
    `<< /Length ${paddingBytes} >>\nstream\n${' '.repeat(paddingBytes)}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let references = 'xref\n0 5\n0000000000 65535 f \n';
  objects.forEach((object, index) => {
    references += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(body + references + trailer) };
}

/** Presses the button that opens a picker, and picks `file` or the file at that path. */
export async function pickFile(page: Page, buttonName: RegExp, file: TestFile | string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}
