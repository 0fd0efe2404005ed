import { ImageManipulator } from 'expo-image-manipulator';

import { FULL_AREA } from './cropArea';
import { reencodeImage, transformImage } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockManipulator(width: number, height: number) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    rotate: jest.fn().mockReturnThis(),
    crop: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as any);
  return { context, image };
}

test('reduces the long side to 2400 pixels', async () => {
  const { context } = mockManipulator(3024, 4032);

  await reencodeImage('file:///photo.heic', 'image/jpeg');

  expect(context.resize).toHaveBeenCalledWith({ width: 1800, height: 2400 });
});

test('re-encodes a small image as JPEG without enlarging it', async () => {
  const { context, image } = mockManipulator(1200, 1600);

  await reencodeImage('file:///photo.heic', 'image/jpeg');

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('crops in the coordinates of the rotated image', async () => {
  const { context } = mockManipulator(1200, 1600);
  const image = {
    uri: 'file:///page.jpg',
    mimeType: 'image/jpeg',
    width: 1200,
    height: 1600,
  } as const;

  await transformImage(image, 90, { ...FULL_AREA, left: 0.5 });

  expect(context.crop).toHaveBeenCalledWith({ originX: 800, originY: 0, width: 800, height: 1200 });
});

test('a cropped PNG stays a PNG', async () => {
  const { image } = mockManipulator(1200, 1600);
  const page = {
    uri: 'file:///page.png',
    mimeType: 'image/png',
    width: 1200,
    height: 1600,
  } as const;

  await transformImage(page, 0, FULL_AREA);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});
