import { screen } from '@testing-library/react-native';

import { openTab } from './screen-actions';

export async function openTemplatesTab() {
  await openTab('Templates');
}

/** Returns the accessible names of the buttons whose name matches `pattern`, in screen order. */
export function getButtonNames(pattern) {
  const buttons = screen.queryAllByRole('button', { name: pattern });
  return buttons.map((button) => button.props.accessibilityLabel ?? button.props['aria-label']);
}
