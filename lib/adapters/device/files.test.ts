import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { files } from './files';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

function createCacheFile(path: string, content = 'page'): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function mockDownload() {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.create();
    return destination as File;
  });
}

const request = { url: 'https://api.test/file', headers: { Authorization: 'Bearer token' } };

test('a persisted file moves from the cache to the document directory', async () => {
  const source = createCacheFile('capture.jpg');

  await files.persistFile(source.uri, 'accounts/1/page.jpg');

  expect(await files.resolveFileUri('accounts/1/page.jpg')).toBe(
    'file:///mock/document/accounts/1/page.jpg',
  );
  expect(source.exists).toBe(false);
});

test('persisting to the same path replaces the file', async () => {
  await files.persistFile(createCacheFile('first.jpg', 'first').uri, 'page.jpg');

  await files.persistFile(createCacheFile('second.jpg', 'second').uri, 'page.jpg');

  expect(await new File(Paths.document, 'page.jpg').text()).toBe('second');
});

test('deleting a directory deletes its files', async () => {
  await files.persistFile(createCacheFile('capture.jpg').uri, 'accounts/2/drafts/page.jpg');

  await files.deleteDirectory('accounts/2');

  await expect(files.resolveFileUri('accounts/2/drafts/page.jpg')).rejects.toThrow('No persisted');
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test("a file part has the shape that React Native's FormData streams", async () => {
  const file = { uri: 'file:///a.pdf', name: 'Kündigung.pdf', mimeType: 'application/pdf' };

  expect(await files.createFilePart(file)).toEqual({
    uri: 'file:///a.pdf',
    name: 'Kündigung.pdf',
    type: 'application/pdf',
  });
});

test('a download sends the headers', async () => {
  const download = mockDownload();

  await files.downloadFile({ ...request, fileName: 'a.pdf' });

  expect(download).toHaveBeenCalledWith('https://api.test/file', expect.any(File), {
    headers: { Authorization: 'Bearer token' },
  });
});

test.each([
  ['Kündigung März.pdf', 'Kündigung März.pdf'],
  ['../../page.jpg', '__.._page.jpg'],
])('a download named %s is saved as %s', async (fileName, expectedName) => {
  mockDownload();

  const uri = await files.downloadFile({ ...request, fileName });

  expect(decodeURIComponent(uri).split('/').slice(-3)).toEqual([
    'downloads',
    expect.any(String),
    expectedName,
  ]);
});

test('saved base64 content is decoded', async () => {
  const uri = await files.saveDownload('Klage.pdf', 'JVBERg==');

  expect(await new File(uri).text()).toBe('%PDF');
});

test('clearing the caches removes downloads, picker copies and cached images', async () => {
  createCacheFile('downloads/1/export.zip');
  const pickedFile = createCacheFile('ImagePicker/letter.jpg');

  await files.clearCaches();

  expect(new Directory(Paths.cache, 'downloads').exists).toBe(false);
  expect(pickedFile.exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('a failed download leaves no partial file', async () => {
  await files.deleteAllDownloads();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.create();
    throw new Error('Connection reset');
  });

  await expect(files.downloadFile({ ...request, fileName: 'a.zip' })).rejects.toThrow('reset');

  expect(new Directory(Paths.cache, 'downloads').list()).toEqual([]);
});

test('deleting a download keeps the others', async () => {
  mockDownload();
  const deletedUri = await files.downloadFile({ ...request, fileName: 'a.zip' });
  const keptUri = await files.downloadFile({ ...request, fileName: 'a.zip' });

  await files.deleteDownload(deletedUri);

  expect([deletedUri, keptUri].map((uri) => new File(uri).exists)).toEqual([false, true]);
});
