import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { getActiveTitles, seedList } from '../../../test/list-factories';
import {
  getDisplayedTitles,
  openListDetail,
  renderListDetail,
} from '../../../test/render-list-detail';
import { enterText, pressButton } from '../../../test/screen-actions';
import { getItem, getItems } from '../../db/item-queries';
import { deleteItem, updateItem } from '../../db/items';
import { HOUR_MS } from '../../domain/time';

async function openActiveItem(line = 'Milk') {
  const context = await renderListDetail({ active: [line, 'Eggs'] });
  await pressButton('Edit Milk');
  return { ...context, itemId: context.activeIds[0] };
}

async function openDoneItem() {
  const context = await renderListDetail({ done: ['Water every 3 hours'] });
  await pressButton('Done · 1');
  await pressButton('Edit Water');
  return context;
}

describe('the item editor', () => {
  it('saves the title, the note and a typed interval', async () => {
    const { store, itemId } = await openActiveItem();

    await enterText('Title', ' Oat  milk ');
    await enterText('Note', 'Barista\nTwo cartons');
    fireEvent.press(screen.getByRole('switch', { name: 'Repeat' }));
    await enterText('Interval', '12');
    fireEvent.press(screen.getByRole('radio', { name: 'Days' }));
    await pressButton('Save');

    expect(getItem(store, itemId)).toMatchObject({
      title: 'Oat milk',
      note: 'Barista\nTwo cartons',
      recurrence: { value: 12, unit: 'days' },
    });
  });

  it.each([
    ['Title', ' ', 'Give the item a title'],
    ['Title', 'a'.repeat(201), 'Use 200 characters or fewer'],
    ['Note', 'a'.repeat(1001), 'Use 1000 characters or fewer'],
    ['Interval', '1000', 'Enter a whole number from 1 to 999'],
  ])('refuses an invalid %s (%#)', async (label, text, expectedMessage) => {
    const { store, itemId } = await openActiveItem('Milk every week');
    const expectedItem = getItem(store, itemId);

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getItem(store, itemId)).toEqual(expectedItem);
  });

  it('asks before discarding an edit', async () => {
    await openActiveItem();
    await enterText('Note', 'Two cartons');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('shows the reactivation time of the interval being edited', async () => {
    await openDoneItem();
    expect(screen.getByText(/^Today at 12:00/)).toBeOnTheScreen();

    await pressButton('Increase interval');

    expect(screen.getByText('Back in 4 h')).toBeOnTheScreen();
  });

  it('says when a shorter interval has already passed', async () => {
    const { device, store } = await openDoneItem();
    device.clock.advance(2 * HOUR_MS);
    act(() => store.invalidateAll());

    await enterText('Interval', '1');

    expect(screen.getByText('Back as soon as you save')).toBeOnTheScreen();
  });

  it('reorders the item without a gesture', async () => {
    await openActiveItem();

    await pressButton('Move down');
    await pressButton('Save');

    expect(getDisplayedTitles()).toEqual(['Eggs', 'Milk']);
  });

  it('deletes the item, with Undo', async () => {
    await openActiveItem();

    await pressButton('Delete item');
    expect(getDisplayedTitles()).toEqual(['Eggs']);
    await pressButton('Undo');

    expect(getDisplayedTitles()).toEqual(['Milk', 'Eggs']);
  });
});

describe('moving to another list', () => {
  async function chooseOtherList() {
    const context = await openActiveItem();
    let target;
    await act(async () => void (target = seedList(context.store, { name: 'Market' })));
    await pressButton('List, Weekly shop');
    fireEvent.press(screen.getByRole('radio', { name: 'Market' }));
    return { ...context, targetId: target.listId };
  }

  it('moves the item with its edits', async () => {
    const { store, targetId } = await chooseOtherList();
    await enterText('Title', 'Oat milk');

    await pressButton('Save');

    expect(getDisplayedTitles()).toEqual(['Eggs']);
    expect(getActiveTitles(store, targetId)).toEqual(['Oat milk']);
  });

  it('moves it once when Save is pressed twice', async () => {
    const { store, targetId } = await chooseOtherList();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(getActiveTitles(store, targetId)).toEqual(['Milk']);
  });

  it('is undone into the original position', async () => {
    const { store, targetId } = await chooseOtherList();
    await pressButton('Save');

    await pressButton('Undo');

    expect(getDisplayedTitles()).toEqual(['Milk', 'Eggs']);
    expect(getActiveTitles(store, targetId)).toEqual([]);
  });
});

describe('while another member changes the item', () => {
  async function editNoteDuring(changeItem) {
    const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    await openListDetail(owner);
    await pressButton('Edit Milk');
    await enterText('Note', 'Two cartons');
    changeItem(member.store, itemIds[0]);
    await act(() => member.sync());
    await act(() => owner.sync());
    return { store: owner.store, listId };
  }

  it('keeps their title when only the note is saved', async () => {
    const { store, listId } = await editNoteDuring((memberStore, itemId) =>
      updateItem(memberStore, itemId, { title: 'Oat milk' }),
    );

    await pressButton('Save');

    expect(getItems(store, listId)).toMatchObject([{ title: 'Oat milk', note: 'Two cartons' }]);
  });

  it('reports their deletion, and adds the item again on Save', async () => {
    const { store, listId } = await editNoteDuring(deleteItem);
    expect(screen.getByText('Someone deleted this item')).toBeOnTheScreen();

    await pressButton('Save');

    expect(getItems(store, listId)).toMatchObject([{ title: 'Milk', note: 'Two cartons' }]);
  });
});
