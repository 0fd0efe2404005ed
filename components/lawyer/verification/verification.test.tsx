import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '@/test/fixtures';
import { buildFirm, emitFrame, renderLawyerScreens, startLawyerApp } from '@/test/lawyerApp';
import type { TestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

const PENDING_FIRM = buildFirm({ verificationStatus: 'pending', isSpecialistTitleVerified: false });

let app: TestApp;

beforeEach(async () => {
  app = await startLawyerApp(PENDING_FIRM);
  await renderLawyerScreens(app, '/pool');
});

test('an unverified lawyer sees what is verified so far in place of the pool', () => {
  expect(screen.getAllByText('Verified')).toHaveLength(2);
  expect(screen.getAllByText('Pending')).toHaveLength(1);
});

test('the saved name replaces its form', async () => {
  app.server.on('PATCH /account', ({ body }) =>
    buildAccount({ role: 'lawyer', firm: PENDING_FIRM, ...body }),
  );

  fireEvent.changeText(screen.getByLabelText('Your name'), ' RA Max Probe ');
  await pressButton('Save name');

  expect(screen.getByText('RA Max Probe')).toBeVisible();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('the pool opens when the operator verifies the lawyer', async () => {
  app.server.on('GET /account', () => buildAccount({ role: 'lawyer', firm: buildFirm() }));

  await emitFrame(app, { event: 'account:updated' });

  expect(await screen.findByText('Open cases')).toBeVisible();
});
