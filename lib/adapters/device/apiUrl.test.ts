import { resolveApiUrl } from './apiUrl';

const release = {
  configuredUrl: undefined,
  developmentPort: undefined,
  metroHostUri: undefined,
  isDevelopment: false,
};

test('a release build uses the configured address without its trailing slash', () => {
  const url = resolveApiUrl({ ...release, configuredUrl: 'https://api.example.com/' });

  expect(url).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com', 'https://', 'https://api.example.com '])(
  'a release build refuses %s',
  (configuredUrl) => {
    expect(() => resolveApiUrl({ ...release, configuredUrl })).toThrow('must start with https://');
  },
);

test("a development build reaches the API on Metro's host", () => {
  const url = resolveApiUrl({ ...release, isDevelopment: true, metroHostUri: '192.168.1.7:8081' });

  expect(url).toBe('http://192.168.1.7:8000');
});
