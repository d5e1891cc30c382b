import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Each action also lets the promises that it started settle, such as a form's validation.

export async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await act(async () => {});
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => {});
}

export async function openTab(name) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await userEvent.press(screen.getByRole(role, { name }));
  await act(async () => {});
}
