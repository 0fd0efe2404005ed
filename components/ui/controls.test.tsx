import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { startTestApp } from '@/test/testApp';

import { ActionSheet, Button, RichText, SegmentedControl, SwitchRow, TextField } from '.';

const OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No', count: 2 },
];

async function renderInApp(element: ReactElement) {
  (await startTestApp()).render(element);
}

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderInApp(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a radio group without a value selects nothing', async () => {
  await renderInApp(
    <SegmentedControl label="Question" options={OPTIONS} value={null} onChange={jest.fn()} />,
  );

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test('a tab exposes its selection and its count', async () => {
  await renderInApp(
    <SegmentedControl kind="tabs" label="Case" options={OPTIONS} value="no" onChange={jest.fn()} />,
  );

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('No, 2');
});

test('pressing the title of a switch row toggles it', async () => {
  const onChange = jest.fn();
  await renderInApp(<SwitchRow title="Reminders" isOn onChange={onChange} />);

  fireEvent.press(screen.getByText('Reminders'));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('the character counter counts an emoji once', async () => {
  await renderInApp(
    <TextField label="Note" value="Hi 🙂" onChangeText={jest.fn()} characterLimit={1000} />,
  );

  expect(screen.getByText('4/1,000')).toBeVisible();
});

test('an action sheet closes before it runs the action', async () => {
  const calls: string[] = [];
  const action = { label: 'Share', icon: 'share', onPress: () => calls.push('share') } as const;
  await renderInApp(
    <ActionSheet isOpen title="Case" actions={[action]} onClose={() => calls.push('close')} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(calls).toEqual(['close', 'share']);
});

test('rich text keeps other markup as text', async () => {
  await renderInApp(<RichText>{'To <strong>A & <i>B</i></strong>.'}</RichText>);

  expect(screen.getByText('To A & <i>B</i>.')).toBeVisible();
});
