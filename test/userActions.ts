import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for the control, presses it, and lets the promises that the press starts settle. */
export async function pressControl(role: string, name: Name): Promise<void> {
  const element = screen.queryByRole(role, { name }) ?? (await screen.findByRole(role, { name }));
  await act(async () => fireEvent.press(element));
}

export const pressButton = (name: Name) => pressControl('button', name);

export async function typeText(label: Name, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
