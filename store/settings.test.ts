import { getLocales } from 'expo-localization';

import { i18n } from '@/locales';
import { startTestApp } from '@/test/testApp';

function setDeviceLanguage(languageCode: string): void {
  jest.mocked(getLocales).mockReturnValue([{ languageCode }] as never);
}

test.each([
  ['de', 'de'],
  ['tr', 'en'],
])('a phone in %s shows the app in %s', async (languageCode, expected) => {
  setDeviceLanguage(languageCode);

  await startTestApp();

  expect(i18n.language).toBe(expected);
});

test('a chosen language holds after a restart', async () => {
  setDeviceLanguage('de');
  const app = await startTestApp();
  app.stores.settings.getState().setLanguage('en');

  await app.restart();

  expect(i18n.language).toBe('en');
});

test("without a choice the app follows a change of the phone's language", async () => {
  setDeviceLanguage('de');
  const app = await startTestApp();
  setDeviceLanguage('en');

  await app.restart();

  expect(i18n.language).toBe('en');
});
