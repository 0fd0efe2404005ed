import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, Text, TextInput } from 'react-native';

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

test('the keyboard scrolls a sheet to its focused field', () => {
  const field: any = { measureLayout: (_parent: unknown, report: Function) => report(20, 500) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<SheetScrollView>{null}</SheetScrollView>);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 428 });
});
