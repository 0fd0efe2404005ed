import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { startTestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

import { Button, Header, ScreenFrame, useToast } from '.';

function ToastScreens({ children }: { children?: ReactNode }) {
  const showToast = useToast();
  return (
    <>
      <ScreenFrame header={<Header leading="close" />}>
        <Button label="Save" onPress={() => showToast('Saved')} />
      </ScreenFrame>
      {children}
    </>
  );
}

const SECOND_SCREEN = <ScreenFrame header={<Header />}>{null}</ScreenFrame>;

function setHeaderHeights(...heights: number[]): void {
  screen.getAllByTestId('screen-header').forEach((header, index) => {
    fireEvent(header, 'layout', { nativeEvent: { layout: { height: heights[index] } } });
  });
}

test('a toast appears below the header', async () => {
  (await startTestApp()).render(<ToastScreens />);
  setHeaderHeights(52);

  await pressButton('Save');

  expect(screen.getByTestId('toast-overlay')).toHaveStyle({ top: 60 });
});

test('a toast appears below the tallest header of the mounted screens', async () => {
  (await startTestApp()).render(<ToastScreens>{SECOND_SCREEN}</ToastScreens>);
  setHeaderHeights(106, 52);

  await pressButton('Save');

  expect(screen.getByTestId('toast-overlay')).toHaveStyle({ top: 114 });
});

test('the header of an unmounted screen no longer moves a toast', async () => {
  (await startTestApp()).render(<ToastScreens>{SECOND_SCREEN}</ToastScreens>);
  setHeaderHeights(52, 106);
  screen.rerender(<ToastScreens />);

  await pressButton('Save');

  expect(screen.getByTestId('toast-overlay')).toHaveStyle({ top: 60 });
});
