import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, Text, TextInput } from 'react-native';

import '@/locales';

import { Sheet } from './Sheet';
import { SheetContainer, SheetProvider } from './SheetProvider';
import { SheetScrollView } from './SheetScrollView';

const createScreen = (isSheetOpen: boolean) => (
  <SheetProvider>
    <Text>Screen</Text>
    {isSheetOpen && <SheetContainer />}
  </SheetProvider>
);

test('screen readers cannot reach the screen under a sheet', () => {
  render(createScreen(true));

  expect(screen.queryByText('Screen')).toBeNull();
});

test('screen readers reach the screen again after the sheet has closed', () => {
  render(createScreen(true));

  screen.rerender(createScreen(false));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('a sheet is dismissed when its parent unmounts', () => {
  // The library's mock has no portal, which is where an undismissed sheet would stay on screen.
  const dismiss = jest.spyOn((BottomSheetModal as any).prototype, 'dismiss');
  render(
    <Sheet isOpen title="Menu" onClose={() => {}}>
      {null}
    </Sheet>,
  );
  expect(dismiss).not.toHaveBeenCalled();

  screen.unmount();

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('the keyboard scrolls a sheet to its focused field', () => {
  const field: any = { measureLayout: (_parent: unknown, report: Function) => report(20, 500) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<SheetScrollView>{null}</SheetScrollView>);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 428 });
});
