import { openPath } from './support/navigation';
import { stubResponse } from './support/requests';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

test('a retry after a render error leads to Home, not to the failing screen', async ({
  page,
  pageErrors,
}) => {
  const emptyHome = page.getByText('No dismissal recorded yet');
  await signIn(page);
  await expect(emptyHome).toBeVisible();
  // The development build covers the recovery screen with the error's stack trace.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await stubResponse(page, '/cases/malformed', () => ({ id: 'malformed', status: 'analysed' }));
  await openPath(page, '/cases/malformed');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(emptyHome).toBeVisible();
  pageErrors.length = 0;
});
