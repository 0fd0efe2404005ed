import { useCameraPermissions } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';

import { reencodeImage, transformImage } from '@/lib/images';
import { PHOTO } from '@/test/draftFixtures';
import { startScanApp } from '@/test/scanApp';
import { pressButton } from '@/test/userActions';

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  class CameraView extends Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: 'file:///cache/capture.heic' });
    render = () => null;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('@/lib/images', () => ({
  ...jest.requireActual('@/lib/images'),
  reencodeImage: jest.fn(async (uri, mimeType) => ({
    uri: `${uri}.jpg`,
    mimeType,
    width: 1800,
    height: 2400,
  })),
  transformImage: jest.fn(async () => ({
    mimeType: 'image/jpeg',
    uri: 'file:///cache/edited.jpg',
    width: 2400,
    height: 1800,
  })),
}));

function setCameraPermission(granted: boolean) {
  jest.mocked(useCameraPermissions).mockReturnValue([{ granted }, jest.fn(), jest.fn()] as any);
}

function createSelection(count: number): any {
  return {
    assets: Array.from({ length: count }, (_, index) => ({ uri: `file:///cache/${index}` })),
  };
}

async function openWithPages(pageCount: number, pathname = '/scan/pages') {
  const scan = await startScanApp();
  for (let index = 0; index < pageCount; index++) await scan.getDrafts().addPage('case-1', PHOTO);
  await scan.openRoute(`${pathname}?caseId=case-1`);
  return { ...scan, listPageIds: () => scan.getDraft()?.pages.map(({ id }) => id) ?? [] };
}

beforeEach(() => setCameraPermission(true));

describe('the camera', () => {
  test('saves a photo at once, re-encoded and outside the cache', async () => {
    const { app } = await openWithPages(0, '/scan');

    await pressButton('Take photo');

    expect([...app.device.files.values()]).toEqual(['file:///cache/capture.heic.jpg']);
    expect(screen.getByRole('heading', { name: 'Page 2 of 6' })).toBeVisible();
  });

  test('ends with the sixth page', async () => {
    await openWithPages(5, '/scan');

    await pressButton('Take photo');

    expect(await screen.findByText(/Six pages is the maximum/)).toBeOnTheScreen();
  });

  test('says so if a photo cannot be saved', async () => {
    const { app, getDraft } = await openWithPages(0, '/scan');
    jest.mocked(app.adapters.files.persistFile).mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(getDraft()).toBeUndefined();
  });

  test('offers the settings without permission', async () => {
    setCameraPermission(false);
    const { app } = await openWithPages(0, '/scan');

    await pressButton('Open settings');

    expect(app.adapters.openSystemSettings).toHaveBeenCalled();
  });
});

describe('importing', () => {
  test.each([
    [{ mimeType: 'application/pdf', size: 20 * 2 ** 20 + 1 }, /larger than 20 MB/],
    [{ mimeType: 'application/msword', size: 1000 }, /This file type won’t work/],
  ])('refuses %j at once', async (file, expectedMessage) => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ assets: [{ uri: 'file:///x', ...file }] } as any);
    const { getDraft } = await openWithPages(0);

    await pressButton('Choose a PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getDraft()).toBeUndefined();
  });

  test('keeps the other photos if one is damaged', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(createSelection(3));
    jest.mocked(reencodeImage).mockRejectedValueOnce(new Error('Decoding failed'));
    const { listPageIds } = await openWithPages(0);

    await pressButton('Choose from gallery');

    expect(listPageIds()).toHaveLength(2);
    expect(screen.getByRole('alert')).toHaveTextContent(/This file is damaged/);
  });

  test('takes as many photos as fit, and says so', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(createSelection(3));
    const { listPageIds } = await openWithPages(4);

    await pressButton('Add a page: Gallery');

    expect(listPageIds()).toHaveLength(6);
    expect(screen.getByRole('alert')).toHaveTextContent(/six pages at most/);
  });

  test('recovers the selection that Android kept for a destroyed activity', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValueOnce(createSelection(1));
    const { listPageIds } = await openWithPages(0);

    await pressButton('Choose from gallery');

    expect(listPageIds()).toHaveLength(1);
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });
});

describe('the page review', () => {
  test('reorders without a drag', async () => {
    const { listPageIds } = await openWithPages(2);
    const [firstId, secondId] = listPageIds();

    await pressButton('Actions for page 2');
    await pressButton('Move earlier');

    expect(listPageIds()).toEqual([secondId, firstId]);
  });

  test('removes a page and its file after a question', async () => {
    const { app, listPageIds } = await openWithPages(2);
    const [, secondId] = listPageIds();

    await pressButton('Actions for page 1');
    await pressButton('Remove');
    await pressButton('Remove');

    expect(listPageIds()).toEqual([secondId]);
    expect(app.device.files.size).toBe(1);
  });

  test('replaces a page with its cropped and rotated image', async () => {
    const { app } = await openWithPages(1);
    await pressButton('Crop and rotate page 1');

    await pressButton('Rotate');
    fireEvent(screen.getByRole('slider', { name: 'Top left corner' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton('Apply');

    const expectedArea = { left: 0.05, top: 0.05, right: 1, bottom: 1 };
    expect(transformImage).toHaveBeenCalledWith(expect.anything(), 90, expectedArea);
    expect([...app.device.files.values()]).toEqual(['file:///cache/edited.jpg']);
  });
});
