import { renderRouter, screen, waitFor } from 'expo-router/testing-library';

import CodeScreen from '@/app/(auth)/code';
import WelcomeScreen from '@/app/(auth)/welcome';
import { FakeFailure } from '@/test/fakeServer';
import { buildAccount } from '@/test/fixtures';
import { startTestApp } from '@/test/testApp';
import { pressButton, typeText } from '@/test/userActions';

const EMAIL = 'anna@example.com';

async function openWelcome() {
  const app = await startTestApp();
  renderRouter({ index: WelcomeScreen, code: CodeScreen }, { wrapper: app.Providers });
  await screen.findByLabelText('E-mail address');
  return app;
}

async function openCodeEntry() {
  const app = await openWelcome();
  app.server.on('POST /auth/code', () => '');
  await typeText('E-mail address', EMAIL);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  return app;
}

const createSession = () => ({
  token: 'token',
  account: buildAccount(),
});

describe('Welcome', () => {
  test('switches to the other language', async () => {
    await openWelcome();

    await pressButton('Deutsch');

    expect(await screen.findByText('Gekündigt? Sie haben drei Wochen.')).toBeVisible();
  });

  test('requests no code for an incomplete address', async () => {
    const { server } = await openWelcome();

    await typeText('E-mail address', 'anna@example');
    await pressButton('Send code');

    expect(await screen.findByText('Please enter a complete e-mail address.')).toBeVisible();
    expect(server.requests).toEqual([]);
  });

  test('adds the invite code to the request', async () => {
    const { server } = await openWelcome();
    server.on('POST /auth/code', () => '');

    await typeText('E-mail address', ` ${EMAIL} `);
    await pressButton('I have a law firm code');
    await typeText('Law firm code', 'ABCD-2345');
    await pressButton('Send code');

    await screen.findByLabelText('Six-digit code');
    expect(server.requests[0]?.body).toMatchObject({ email: EMAIL, inviteCode: 'ABCD-2345' });
  });

  test('drops the invite code when its field is hidden again', async () => {
    const { server } = await openWelcome();
    server.on('POST /auth/code', () => '');

    await typeText('E-mail address', EMAIL);
    await pressButton('I have a law firm code');
    await typeText('Law firm code', 'ABCD-2345');
    await pressButton('Sign in without a law firm code');
    await pressButton('Send code');

    await screen.findByLabelText('Six-digit code');
    expect(server.requests[0]?.body).not.toHaveProperty('inviteCode');
  });

  test('says that an invite code was refused', async () => {
    const { server } = await openWelcome();
    const fieldErrors = [{ field: 'inviteCode', code: 'invalid_invite' }];
    const body = { code: 'invalid_input', fieldErrors };
    server.on('POST /auth/code', () => new FakeFailure(422, body));

    await typeText('E-mail address', EMAIL);
    await pressButton('I have a law firm code');
    await typeText('Law firm code', 'ABCD-2345');
    await pressButton('Send code');

    expect(await screen.findByText(/law firm code is invalid/)).toBeVisible();
  });

  test('offers a retry when the server is unreachable', async () => {
    const { server } = await openWelcome();
    await typeText('E-mail address', EMAIL);
    await pressButton('Send code');
    await screen.findByText(/Can’t reach the server/);

    server.on('POST /auth/code', () => '');
    await pressButton('Try again');

    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  test('signs in as soon as a whole code is pasted', async () => {
    const { server, stores } = await openCodeEntry();
    server.on('POST /auth/verify', createSession);

    await typeText('Six-digit code', 'Code: 123 456');

    await waitFor(() => expect(stores.session.getState().status).toBe('signedIn'));
    expect(server.getRequests('POST /auth/verify')[0]?.body).toMatchObject({ code: '123456' });
  });

  test('spends no attempt on an incomplete code', async () => {
    const { server } = await openCodeEntry();

    await typeText('Six-digit code', '123');
    await pressButton('Sign in');

    expect(await screen.findByText('Please enter all six digits.')).toBeVisible();
    expect(server.getRequests('POST /auth/verify')).toEqual([]);
  });

  test('clears a wrong code and says so', async () => {
    const { server } = await openCodeEntry();
    server.on('POST /auth/verify', () => new FakeFailure(401, { code: 'invalid_code' }));

    await typeText('Six-digit code', '123456');

    expect(await screen.findByText(/The code is wrong or has expired/)).toBeVisible();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code for a retry when the server is unreachable', async () => {
    const { server, stores } = await openCodeEntry();
    await typeText('Six-digit code', '123456');
    await screen.findByText(/Can’t reach the server/);

    server.on('POST /auth/verify', createSession);
    await pressButton('Try again');

    await waitFor(() => expect(stores.session.getState().status).toBe('signedIn'));
  });

  test('sends a new code to the same address', async () => {
    const { server } = await openCodeEntry();

    await pressButton('Send a new code');

    await screen.findByText(/A new code is on its way/);
    expect(server.getRequests('POST /auth/code')[1]?.body).toMatchObject({ email: EMAIL });
  });
});
