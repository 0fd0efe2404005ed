import { fireEvent, screen } from '@testing-library/react-native';

import { FakeFailure } from '@/test/fakeServer';
import { startTestApp, type TestApp } from '@/test/testApp';

import { ReportSheet } from './ReportSheet';

const REPORT_ROUTE = 'POST /cases/case-1/reports';

let app: TestApp;

function submitReport(text: string): void {
  fireEvent.changeText(screen.getByLabelText('What happened?'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

beforeEach(async () => {
  app = await startTestApp();
  await app.signIn();
  app.render(<ReportSheet caseId="case-1" isOpen onClose={jest.fn()} />);
});

test('a report of 2,001 characters is refused before it is sent', async () => {
  submitReport('a'.repeat(2001));

  expect(await screen.findByText(/too long/)).toBeOnTheScreen();
  expect(app.server.getRequests(REPORT_ROUTE)).toEqual([]);
});

test('after a failure the same report is sent again', async () => {
  const responses = [new FakeFailure(503), ''];
  app.server.on(REPORT_ROUTE, () => responses.shift());
  submitReport('I was insulted.');
  await screen.findByRole('alert');

  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

  await screen.findByText('Your report has arrived.');
  const [first, second] = app.server.getRequests(REPORT_ROUTE);
  expect(second?.body).toEqual({ id: first?.body.id, text: 'I was insulted.' });
});
