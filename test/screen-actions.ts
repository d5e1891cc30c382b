import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

// Each action also lets the promises that it started settle, such as a form's validation.

export async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await act(async () => {});
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => {});
}
