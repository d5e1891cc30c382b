import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTitles, getActiveTitles } from '../../../test/list-factories';
import { getDisplayedTitles, renderListDetail } from '../../../test/render-list-detail';
import { enterText, flushPromises, pressButton } from '../../../test/screen-actions';
import { getItem, getItemCount, getItems } from '../../db/item-queries';
import { updateItem } from '../../db/items';

const getField = () => screen.getByLabelText('Add an item');
const typeText = (text) => enterText('Add an item', text);

async function submitText(text) {
  await typeText(text);
  fireEvent(getField(), 'submitEditing', { nativeEvent: { text } });
  await flushPromises();
}

describe('quick add', () => {
  it('adds the item on Return and clears the field', async () => {
    await renderListDetail();

    await submitText('Milk');

    expect(getDisplayedTitles()).toEqual(['Milk']);
    expect(getField()).toHaveDisplayValue('');
  });

  it('adds ten items in order when the input discards every clear', async () => {
    const { store, listId } = await renderListDetail();
    const { onChangeText, onSubmitEditing } = getField().props;
    let nativeText = '';

    await act(async () => {
      for (const title of createTitles(10)) {
        for (const character of title) {
          nativeText += character;
          onChangeText(nativeText);
        }
        onSubmitEditing({ nativeEvent: { text: nativeText } });
      }
    });

    expect(getActiveTitles(store, listId)).toEqual(createTitles(10));
  });

  it('treats a line break inside the text as Return', async () => {
    await renderListDetail();
    await typeText('Oat milk');

    await typeText('Oat\n milk');

    expect(getDisplayedTitles()).toEqual(['Oat milk']);
  });

  it('ignores blank input silently', async () => {
    const { store, listId } = await renderListDetail();

    await submitText('  \u200b ');

    expect(getItemCount(store, listId)).toBe(0);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps an over-long pasted line in the field and adds the others', async () => {
    await renderListDetail();
    const overlongLine = 'a'.repeat(201);

    await typeText(`Milk\n${overlongLine}\nEggs`);

    expect(getDisplayedTitles()).toEqual(['Milk', 'Eggs']);
    expect(getField()).toHaveDisplayValue(overlongLine);
    expect(screen.getByText('201/200')).toBeOnTheScreen();
  });

  it('clears refused text with one tap', async () => {
    await renderListDetail();
    await typeText('a'.repeat(201));

    await pressButton('Clear text');

    expect(getField()).toHaveDisplayValue('');
  });

  it('asks before leaving with text that was not added', async () => {
    await renderListDetail();
    await typeText('Milk');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the text and says why at 500 active items', async () => {
    await renderListDetail({ active: createTitles(500) });

    await submitText('Milk');

    expect(screen.getByText(/A list holds 500 open items. Tick or delete some/)).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('Milk');
  });

  it('sets the recurrence from a trailing interval', async () => {
    const { store, listId } = await renderListDetail();
    await typeText('Feed the fish every 2 days');
    expect(screen.getByRole('button', { name: 'Every 2 days' })).toBeOnTheScreen();

    await pressButton('Add');

    expect(getItems(store, listId)).toMatchObject([
      { title: 'Feed the fish', recurrence: { value: 2, unit: 'days' } },
    ]);
  });

  it('keeps the interval as text for one item after a tap on its chip', async () => {
    await renderListDetail();
    await typeText('Read One a Day every day');

    await pressButton('Every day');
    await pressButton('Add');
    await submitText('Walk every day');

    expect(getDisplayedTitles()).toEqual(['Read One a Day every day', 'Walk']);
  });

  it('reopens a suggested item with its note and recurrence', async () => {
    const { store, listId, doneIds } = await renderListDetail({ done: ['Café beans every week'] });
    await act(async () => updateItem(store, doneIds[0], { note: 'Dark roast' }));
    const doneItem = getItem(store, doneIds[0]);
    await typeText('CAFE');

    await pressButton('Add “Café beans” again');

    expect(getItems(store, listId)).toMatchObject([
      { id: doneItem.id, doneAt: null, note: 'Dark roast', recurrence: doneItem.recurrence },
    ]);
    expect(getField()).toHaveDisplayValue('');
  });

  it('points out an active title and still adds it', async () => {
    await renderListDetail({ active: ['Milk'] });
    await typeText('milk');
    expect(screen.getByText('Already on the list')).toBeOnTheScreen();

    await pressButton('Add');

    expect(getDisplayedTitles()).toEqual(['Milk', 'milk']);
  });
});
