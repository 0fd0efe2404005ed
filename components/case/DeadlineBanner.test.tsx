import { act, screen } from '@testing-library/react-native';

import { startTestApp } from '@/test/testApp';

import { DeadlineBanner } from './DeadlineBanner';

async function renderBannerOn(today: string) {
  const app = await startTestApp();
  app.render(<DeadlineBanner deadlineDate="2025-03-26" />);
  act(() => app.stores.today.setState({ today }));
  return screen.getByTestId('deadline-banner');
}

test.each([
  ['2025-03-05', /^21 days.*Filing deadline is Wed, 26 March 2025$/],
  ['2025-03-25', /^1 day(?!s)/],
  ['2025-03-26', /^Last day.*midnight today/],
  ['2025-03-27', /^Deadline passed.*A lawyer may still check late admission/],
])('on %s it reads %s', async (today, expected) => {
  expect(await renderBannerOn(today)).toHaveTextContent(expected);
});

test.each([
  ['green with six days left', '2025-03-20', '#0E3F38'],
  ['red with five days left', '2025-03-21', '#9E241C'],
])('it is %s', async (_description, today, backgroundColor) => {
  expect(await renderBannerOn(today)).toHaveStyle({ backgroundColor });
});
