import { act, screen } from 'expo-router/testing-library';

import { buildHandover } from '@/test/caseFixtures';
import { startAppWithCases } from '@/test/caseScreens';
import { FakeFailure } from '@/test/fakeServer';
import { buildAccount, buildCase } from '@/test/fixtures';
import { renderSettingsScreens } from '@/test/settingsScreens';
import type { TestApp } from '@/test/testApp';
import { pressButton, pressControl, typeText } from '@/test/userActions';

let app: TestApp;

const getAccountChanges = () => app.server.getRequests('PATCH /account').map(({ body }) => body);

beforeEach(async () => {
  app = await startAppWithCases([buildCase({ status: 'analysed', deadlineDate: '2027-01-26' })]);
  app.server.on('PATCH /account', ({ body }) => buildAccount(body));
});

describe('Settings', () => {
  beforeEach(() => renderSettingsScreens(app, '/settings'));

  test('a new language is shown and saved to the account', async () => {
    await pressControl('radio', /Deutsch/);

    expect(screen.getByText('Einstellungen')).toBeVisible();
    expect(getAccountChanges()).toEqual([{ locale: 'de' }]);
  });

  test('e-mail notifications can be turned off', async () => {
    await pressControl('switch', /E-mail notifications/);

    expect(screen.getByRole('switch', { name: /E-mail notifications/ })).not.toBeChecked();
  });

  test('a switch whose save fails says so and keeps its value', async () => {
    app.server.on('PATCH /account', () => new FakeFailure(503));

    await pressControl('switch', /E-mail notifications/);

    expect(screen.getByText(/The service is having trouble/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /E-mail notifications/ })).toBeChecked();
  });

  test('signing out with nothing to lose asks nothing', async () => {
    await pressButton('Sign out');

    expect(app.stores.session.getState().status).toBe('signedOut');
  });

  test('signing out with an unsent draft asks first', async () => {
    const page = { kind: 'pdf', uri: 'file:///a.pdf', name: 'a.pdf' } as const;
    await act(() => app.getAccountStores().drafts.getState().addPage('draft-1', page));

    await pressButton('Sign out');

    expect(screen.getByText(/A letter hasn’t been uploaded yet/)).toBeVisible();
    expect(app.stores.session.getState().status).toBe('signedIn');
  });

  test('signing out warns that the reminders of a running deadline end', async () => {
    await pressControl('switch', /Reminders/);

    await pressButton('Sign out');

    expect(screen.getByText(/26 January 2027. This phone won’t remind you/)).toBeVisible();
  });

  test('signing out warns of what was typed into a template', async () => {
    act(() => app.getAccountStores().filing.getState().saveEdits('case-1', { jobTitle: 'Koch' }));

    await pressButton('Sign out');

    expect(screen.getByText(/typed into the templates will be lost/)).toBeVisible();
  });

  test('signing out warns of an unsent chat message', async () => {
    act(() => app.getAccountStores().composer.getState().setText('case-1', 'Hello'));

    await pressButton('Sign out');

    expect(screen.getByText(/messages that you haven’t sent will be lost/)).toBeVisible();
  });
});

test('the profile saves a trimmed name and clears a blank postcode', async () => {
  await renderSettingsScreens(app, '/settings/profile');

  await typeText(/^Name/, ' Jana Beispiel ');
  await pressButton('Save');

  expect(getAccountChanges()).toEqual([{ displayName: 'Jana Beispiel', postcode: null }]);
});

test('the current address is refused beside the field', async () => {
  const fieldErrors = [{ field: 'email', code: 'email_unchanged' }];
  const failure = new FakeFailure(422, { code: 'invalid_input', fieldErrors });
  app.server.on('POST /account/email/code', () => failure);
  await renderSettingsScreens(app, '/settings/email');

  await typeText(/New e-mail address/, 'anna@example.com');
  await pressButton('Send code');

  expect(screen.getByText('That is already your address.')).toBeVisible();
});

describe('account deletion', () => {
  beforeEach(() => renderSettingsScreens(app, '/settings/delete'));

  test('warns of the deadline of a case that a firm has declined', () => {
    const handover = buildHandover({ outcome: 'no_mandate' });
    const declinedCase = buildCase({ status: 'closed', deadlineDate: '2027-01-20', handover });

    act(() => app.getAccountStores().cases.getState().storeCase(declinedCase));

    expect(screen.getByText(/20 January 2027/)).toBeVisible();
  });

  test('warns of the running deadline', () => {
    expect(screen.getByText(/It ends on 26 January 2027/)).toBeVisible();
  });

  test('sends nothing without the confirmation word', async () => {
    await typeText(/Type DELETE/, 'yes');
    await pressButton('Delete account for good');

    expect(screen.getByText(/Please type exactly the word/)).toBeVisible();
    expect(app.server.getRequests('DELETE /account')).toEqual([]);
  });

  test("shows the server's reason for a refusal", async () => {
    app.server.on('DELETE /account', () => new FakeFailure(409, { code: 'firm_has_open_cases' }));

    await typeText(/Type DELETE/, 'delete');
    await pressButton('Delete account for good');

    expect(screen.getByText(/Please close its open cases first/)).toBeVisible();
  });
});
