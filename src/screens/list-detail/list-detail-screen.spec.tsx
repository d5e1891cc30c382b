import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { getActiveTitles } from '../../../test/list-factories';
import {
  getDisplayedTitles,
  openListDetail,
  renderListDetail,
  toggleItem,
} from '../../../test/render-list-detail';
import { flushPromises, pressButton } from '../../../test/screen-actions';
import { MINUTE_MS } from '../../domain/time';

async function runAccessibilityAction(title, actionName) {
  const row = screen.getByRole('checkbox', { name: title });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPromises();
}

describe('completing an item', () => {
  it('writes the completion before the row moves', async () => {
    const { store, listId } = await renderListDetail({ active: ['Milk', 'Eggs'] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Milk' }));
    await flushPromises();

    expect(getActiveTitles(store, listId)).toEqual(['Eggs']);
    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  it('moves the row into the collapsed Done section', async () => {
    await renderListDetail({ active: ['Milk', 'Eggs'] });

    await toggleItem('Milk');

    expect(screen.queryByRole('checkbox', { name: 'Milk' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Done · 1' })).toBeCollapsed();
  });

  it('is undone into the same position', async () => {
    await renderListDetail({ active: ['Milk', 'Eggs'] });
    await toggleItem('Milk');
    expect(screen.getByText('Ticked “Milk”')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getDisplayedTitles()).toEqual(['Milk', 'Eggs']);
  });

  it('reopens a done item', async () => {
    await renderListDetail({ done: ['Milk'] });
    await pressButton('Done · 1');

    await toggleItem('Milk');

    expect(getDisplayedTitles()).toEqual(['Milk']);
  });
});

describe('the Done section', () => {
  it('tells when the next item returns while it is collapsed', async () => {
    await renderListDetail({ done: ['Bins every week', 'Water every 3 hours'] });

    expect(screen.getByText('Next back in 3 h')).toBeOnTheScreen();
  });

  it('counts down to one minute, never to zero', async () => {
    const { device, store } = await renderListDetail({ done: ['Water every hour'] });
    await pressButton('Done · 1');

    device.clock.advance(60 * MINUTE_MS - 1);
    act(() => store.invalidateAll());

    expect(screen.getByText('Back in 1 min')).toBeOnTheScreen();
  });

  it('clears only the items that do not recur', async () => {
    await renderListDetail({ done: ['Milk', 'Bins every week'] });
    await pressButton('Done · 2');

    await pressButton('Clear done');

    expect(getDisplayedTitles({ checked: true })).toEqual(['Bins']);
    expect(screen.queryByRole('button', { name: 'Clear done' })).toBeNull();
  });

  it('restores cleared items as done with Undo', async () => {
    await renderListDetail({ done: ['Milk', 'Eggs'] });
    await pressButton('Done · 2');
    await pressButton('Clear done');

    await pressButton('Undo');

    expect(getDisplayedTitles({ checked: true })).toEqual(['Milk', 'Eggs']);
  });
});

describe('states', () => {
  it.each([
    ['Nothing here yet', []],
    ['All done', ['Milk']],
  ])('shows "%s" without active items', async (heading, done) => {
    await renderListDetail({ done });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('accessibility actions', () => {
  it.each([
    ['moveUp', ['Eggs', 'Milk', 'Tea']],
    ['moveDown', ['Milk', 'Tea', 'Eggs']],
    ['delete', ['Milk', 'Tea']],
  ])('runs %s', async (actionName, expectedTitles) => {
    await renderListDetail({ active: ['Milk', 'Eggs', 'Tea'] });

    await runAccessibilityAction('Eggs', actionName);

    expect(getDisplayedTitles()).toEqual(expectedTitles);
  });

  it('opens the editor', async () => {
    await renderListDetail({ active: ['Milk'] });

    await runAccessibilityAction('Milk', 'edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Milk');
  });
});

describe('the menu', () => {
  it('hides Share from a member', async () => {
    const { member } = await createSharedList();
    await openListDetail(member);

    await pressButton('List menu');

    expect(screen.getByRole('button', { name: 'Members' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('sends only the active items as text', async () => {
    const { device } = await renderListDetail({ active: ['Milk', 'Eggs'], done: ['Tea'] });
    await pressButton('List menu');

    await pressButton('Send as text');

    expect(device.sharedTexts).toEqual(['☐ Milk\n☐ Eggs']);
  });

  it('reopens all items, with Undo', async () => {
    await renderListDetail({ done: ['Milk', 'Eggs'], active: ['Tea'] });
    await pressButton('List menu');

    await pressButton('Untick all');
    expect(getDisplayedTitles()).toEqual(['Milk', 'Eggs', 'Tea']);
    await pressButton('Undo');

    expect(getDisplayedTitles()).toEqual(['Tea']);
  });
});
