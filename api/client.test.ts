import { createFakeServer, FakeFailure } from '@/test/fakeServer';
import { createMemoryAdapters } from '@/test/memoryAdapters';

import { createApi } from './client';
import { getAccount } from './generated';
import { createUploadOptions } from './upload';

function createTestApi() {
  const server = createFakeServer();
  const { files } = createMemoryAdapters().adapters;
  const onUnauthorized = jest.fn();
  const api = createApi({
    baseUrl: 'https://api.test',
    token: 'token',
    files,
    getLanguage: () => 'de',
    onUnauthorized,
    httpAdapter: server.transport.httpAdapter,
  });
  return { ...api, server, files, onUnauthorized };
}

test('a request carries the token and the language', async () => {
  const { client, server } = createTestApi();
  server.on('GET /account', () => ({}));

  await getAccount({ client });

  expect(server.requests[0]?.headers).toMatchObject({
    Authorization: 'Bearer token',
    'Accept-Language': 'de',
  });
});

test('an unreachable server is a transient network error', async () => {
  const { client } = createTestApi();

  await expect(getAccount({ client })).rejects.toMatchObject({
    code: 'network',
    isTransient: true,
  });
});

test('an interrupted upload is transient', async () => {
  const { client, server } = createTestApi();
  server.on('GET /account', () => new FakeFailure(408, { code: 'upload_interrupted' }));

  await expect(getAccount({ client })).rejects.toMatchObject({ isTransient: true });
});

test("the server's code and field errors are kept", async () => {
  const { client, server } = createTestApi();
  const body = { code: 'invalid_input', fieldErrors: [{ field: 'age', code: 'out_of_range' }] };
  server.on('GET /account', () => new FakeFailure(422, body));

  await expect(getAccount({ client })).rejects.toMatchObject({
    code: 'invalid_input',
    fieldErrors: { age: 'out_of_range' },
    isTransient: false,
  });
});

test.each([
  [413, 'file_too_large'],
  [502, 'unavailable'],
  [400, 'unknown'],
])('status %i with a plain body is %s', async (status, code) => {
  const { client, server } = createTestApi();
  server.on('GET /account', () => new FakeFailure(status, 'Plain text'));

  await expect(getAccount({ client })).rejects.toMatchObject({ code });
});

test('a wrong code does not end the session', async () => {
  const { client, server, onUnauthorized } = createTestApi();
  server.on('GET /account', () => new FakeFailure(401, { code: 'invalid_code' }));

  await expect(getAccount({ client })).rejects.toMatchObject({ code: 'invalid_code' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ['response has status 404', 'not_found'],
  ['response has status: 401', 'unauthorized'],
  ['The Internet connection appears to be offline.', 'network'],
])('a download that fails with "%s" is %s', async (message, code) => {
  const { downloadFile, files } = createTestApi();
  jest.mocked(files.downloadFile).mockRejectedValue(new Error(message));

  await expect(downloadFile('/file', 'a.pdf')).rejects.toMatchObject({ code });
});

test('an upload appends the file part unchanged and omits empty fields', () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  const file = { uri: 'file:///page.jpg', name: 'page.jpg', type: 'image/jpeg' };

  createUploadOptions().bodySerializer({ file, note: null });

  expect(append.mock.calls).toEqual([['file', file]]);
});
