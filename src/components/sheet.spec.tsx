import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderComponent } from '../../test/render-component';
import { pressButton } from '../../test/screen-actions';
import { getTheme } from '../theme/theme';
import { AccentProvider } from '../theme/theme-provider';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { FOCUS_DELAY_MS } from './screen-reader-focus';
import { MenuRow, Sheet } from './sheet';

function MenuExample(dialogProps) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <AccentProvider color="green">
      <Button label="Open" onPress={() => setIsMenuVisible(true)} />
      <Sheet isVisible={isMenuVisible} title="Travel" onDismiss={() => setIsMenuVisible(false)}>
        <Button label="Import" />
        <MenuRow title="Delete" onPress={() => setIsConfirming(true)} />
      </Sheet>
      <ConfirmDialog
        isVisible={isConfirming}
        {...dialogProps}
        title="Delete Travel?"
        message="This is final."
        confirmLabel="Confirm"
        onConfirm={() => {}}
        onDismiss={() => setIsConfirming(false)}
      />
    </AccentProvider>
  );
}

async function openSheet(props = {}) {
  await renderComponent(<MenuExample {...props} />);
  await pressButton('Open');
}

it('hides the screen behind an open sheet from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('closes on a press on the backdrop', async () => {
  await openSheet();

  await pressButton('Dismiss');

  expect(screen.queryByText('Travel')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('keeps the accent of the screen that opened it', async () => {
  await openSheet();

  expect(screen.getByRole('button', { name: 'Import' })).toHaveStyle({
    backgroundColor: getTheme('light', 'green').colors.primary,
  });
});

it('hides a sheet from screen readers while a dialog covers it', async () => {
  await openSheet();

  await pressButton('Delete');

  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('keeps a dialog open while its action is in progress', async () => {
  await openSheet({ isLoading: true });
  await pressButton('Delete');

  await pressButton('Dismiss');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeBusy();
});

it('ignores the backdrop of a dialog that requires an answer', async () => {
  await openSheet({ isAnswerRequired: true });
  await pressButton('Delete');

  await pressButton('Dismiss');

  expect(screen.getByText('Delete Travel?')).toBeOnTheScreen();
});

describe('screen reader focus', () => {
  /** Returns the props of the view that is focused once the transition has ended. */
  function getFocusedProps() {
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    act(() => jest.advanceTimersByTime(FOCUS_DELAY_MS));
    return AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[0].props;
  }

  it('moves to the title of a sheet that has slid in', async () => {
    await openSheet();

    expect(getFocusedProps()).toMatchObject({ role: 'heading', children: 'Travel' });
  });

  it('returns to the opener when the sheet closes', async () => {
    await openSheet();

    await pressButton('Dismiss');

    expect(getFocusedProps()).toMatchObject({ accessibilityLabel: 'Open' });
  });
});

it('keeps a native view for the escape gesture', async () => {
  await openSheet();

  expect(screen.getByLabelText('Travel')).toHaveProp('collapsable', false);
});

if (Platform.OS === 'android') {
  it('closes only the topmost overlay on the back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    await pressButton('Delete');

    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => expect(handleBackPress()).toBe(true));

    expect(screen.queryByText('Delete Travel?')).toBeNull();
    expect(screen.getByText('Travel')).toBeOnTheScreen();
  });
}
