import { screen, userEvent } from '@testing-library/react-native';

import { flushPromises } from './render-app';

export async function openTemplatesTab() {
  await userEvent.press(screen.getByRole('tab', { name: 'Templates' }));
  await flushPromises();
}

/** Returns the accessible names of the buttons whose name matches `pattern`, in screen order. */
export function getButtonNames(pattern) {
  const buttons = screen.queryAllByRole('button', { name: pattern });
  return buttons.map((button) => button.props.accessibilityLabel ?? button.props['aria-label']);
}
