import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    contentUri = 'content://a.pdf';
  },
}));

const PDF = { uri: 'file:///a.pdf', name: 'Vertrag.pdf', mimeType: 'application/pdf' };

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

test('Android opens a viewer and lets it read the file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sharing.viewFile(PDF);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://a.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

test('Android without a viewer opens the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

  await sharing.viewFile(PDF);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', expect.anything());
});

test('iOS opens the share sheet for viewing', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await sharing.viewFile(PDF);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', expect.anything());
});
