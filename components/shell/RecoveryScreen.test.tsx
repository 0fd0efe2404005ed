import { screen, userEvent } from '@testing-library/react-native';

import { buildCase } from '@/test/fixtures';
import { startTestApp } from '@/test/testApp';

import { RecoveryScreen } from './RecoveryScreen';

test('a signed-out user can retry, and sees no technical message', async () => {
  const app = await startTestApp();
  const retry = jest.fn();
  app.render(<RecoveryScreen error={new Error('Invalid time value')} retry={retry} />);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(retry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Invalid time value/)).toBeNull();
});

test('a retry replaces the cached cases before the app renders again', async () => {
  const app = await startTestApp();
  app.server.on('GET /cases', () => ({ items: [buildCase({ id: 'cached' })], nextCursor: null }));
  await app.signIn();
  app.server.on('GET /cases', () => ({ items: [buildCase({ id: 'current' })], nextCursor: null }));
  let caseIdsAtRetry: string[] = [];
  const retry = async () => {
    caseIdsAtRetry = Object.keys(app.getAccountStores().cases.getState().casesById);
  };
  app.render(<RecoveryScreen error={new Error('Invalid time value')} retry={retry} />);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(caseIdsAtRetry).toEqual(['current']);
});
