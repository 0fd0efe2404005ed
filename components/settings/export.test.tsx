import { act, fireEvent, screen } from 'expo-router/testing-library';

import { startAppWithCases } from '@/test/caseScreens';
import { renderSettingsScreens } from '@/test/settingsScreens';
import type { TestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

const SIZE_BYTES = 4_000_000;

let app: TestApp;

/** The download reports a quarter of the bytes, and then waits until it is aborted. */
function startStalledDownload(): void {
  jest.mocked(app.adapters.files.downloadFile).mockImplementation(({ onProgress, signal }) => {
    onProgress?.(SIZE_BYTES / 4);
    return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
  });
  fireEvent.press(screen.getByRole('button', { name: 'Export and share' }));
}

beforeEach(async () => {
  app = await startAppWithCases([]);
  const size = { caseCount: 2, fileCount: 5, sizeBytes: SIZE_BYTES };
  app.server.on('GET /account/export/size', () => size);
  await renderSettingsScreens(app, '/settings/export');
});

test('the download shows its progress', () => {
  startStalledDownload();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test('a cancelled download shows no error and shares nothing', async () => {
  startStalledDownload();

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Export and share' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(app.adapters.sharing.shareFile).not.toHaveBeenCalled();
});

test('a failed download says so', async () => {
  jest.mocked(app.adapters.files.downloadFile).mockRejectedValue(new Error('Connection reset'));

  await pressButton('Export and share');

  expect(screen.getByText(/Can’t reach the server/)).toBeVisible();
});

test("the phone's copy is deleted a minute after sharing", async () => {
  await pressButton('Export and share');
  expect(app.adapters.files.deleteDownload).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(app.adapters.files.deleteDownload).toHaveBeenCalledWith(
    'file:///cache/Dreiwochen 2027-01-07.zip',
  );
});
