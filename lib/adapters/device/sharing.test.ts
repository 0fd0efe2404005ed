import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("the share sheet receives the file's type and name", async () => {
  await sharing.shareFile({
    uri: 'file:///a.zip',
    name: 'Export.zip',
    mimeType: 'application/zip',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'Export.zip',
  });
});
