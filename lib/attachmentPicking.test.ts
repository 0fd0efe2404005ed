import { getDocumentAsync } from 'expo-document-picker';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { pickAttachment } from './attachmentPicking';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: async () => ({
    assets: [{ uri: 'file:///IMG_1.heic', fileName: 'IMG_1.heic' }],
  }),
}));
jest.mock('./images', () => ({
  ...jest.requireActual('./images'),
  reencodeImage: async (_uri: string, mimeType: string) => ({ uri: 'file:///reduced', mimeType }),
}));

function pickDocument(...assets: object[]) {
  (getDocumentAsync as jest.Mock).mockResolvedValueOnce({ assets });
  return pickAttachment('files', 'Photo');
}

test('a PDF keeps its name', async () => {
  const file = { uri: 'file:///1.pdf', name: 'Kündigung März.pdf', mimeType: 'application/pdf' };

  expect(await pickDocument(file)).toEqual(file);
});

test('an HEIC file becomes a JPEG of the same name', async () => {
  expect(
    await pickDocument({ uri: 'file:///1', name: 'Lohn 01.25.HEIC', mimeType: 'image/heic' }),
  ).toEqual({
    uri: 'file:///reduced',
    name: 'Lohn 01.25.jpg',
    mimeType: 'image/jpeg',
  });
});

test.each(['image/png', 'image/webp'])(
  '%s becomes a PNG, which keeps its transparency',
  async (mimeType) => {
    const file = await pickDocument({ uri: 'file:///1', name: 'Scan.img', mimeType });

    expect(file).toMatchObject({ name: 'Scan.png', mimeType: 'image/png' });
  },
);

test('a photo gets the given name, without its slashes', async () => {
  expect((await pickAttachment('camera', 'Payslip 01/2025'))?.name).toBe('Payslip 01-2025.jpg');
});

test('cancelling returns null', async () => {
  expect(await pickDocument()).toBeNull();
});

test('a denied camera is refused with its own code', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });

  await expect(pickAttachment('camera', 'Photo')).rejects.toMatchObject({ code: 'camera_denied' });
});
