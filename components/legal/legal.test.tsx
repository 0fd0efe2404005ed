import { screen } from 'expo-router/testing-library';

import { FakeFailure } from '@/test/fakeServer';
import { renderSettingsScreens } from '@/test/settingsScreens';
import { startTestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

const section = { heading: 'Provider', paragraphs: ['Beispiel gGmbH'], items: [] };
const documents = { en: { imprint: { updatedDate: '2027-01-10', sections: [section] } } };

test('a text that was loaded once is shown after a restart without the server', async () => {
  const app = await startTestApp();
  app.server.on('GET /legal', () => documents);
  await app.stores.legal.getState().loadDocuments(app.getAccountStores().scope.api.client);
  await app.restart();
  app.server.on('GET /legal', () => new FakeFailure(503));

  await renderSettingsScreens(app, '/legal/imprint');

  expect(screen.getByText('Beispiel gGmbH')).toBeVisible();
});

test('a text that failed to load can be retried before sign-in', async () => {
  const app = await startTestApp();
  await renderSettingsScreens(app, '/legal/imprint');
  app.server.on('GET /legal', () => documents);

  await pressButton('Try again');

  expect(screen.getByText('Beispiel gGmbH')).toBeVisible();
});
