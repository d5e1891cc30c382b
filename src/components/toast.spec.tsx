import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { renderComponent } from '../../test/render-component';
import { showToast } from './toast';

beforeEach(() => renderComponent(<View />));

it('announces its message to screen readers', () => {
  act(() => showToast('Ticked “Milk”'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Ticked “Milk”');
});

it('runs Undo and closes', async () => {
  const onUndo = jest.fn();
  act(() => showToast('Ticked “Milk”', { onUndo }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Ticked “Milk”')).toBeNull();
});

it('does not carry Undo over to the next message', () => {
  act(() => showToast('Ticked “Milk”', { onUndo: jest.fn() }));

  act(() => showToast('Code copied'));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('shows the error of a failed Undo', async () => {
  act(() => showToast('Deleted “Milk”', { onUndo: () => showToast('This list is full.') }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('This list is full.')).toBeOnTheScreen();
});
