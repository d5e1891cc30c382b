import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { createTestDevice } from '../../../test/create-test-device';
import { openListScreen, renderApp } from '../../../test/render-app';
import { enterText, flushPromises, pressButton } from '../../../test/screen-actions';
import { getItems } from '../../db/item-queries';
import { createList, getList, getLists, updateList } from '../../db/lists';
import { copyToTemplate } from '../../db/templates';

async function openNewList(device?) {
  const renderedDevice = await renderApp(device);
  await pressButton('New list');
  return renderedDevice;
}

async function openEditList(device) {
  await openListScreen(device, 'Edit list');
}

describe('New list', () => {
  it('saves the cleaned name and the colour', async () => {
    const { store } = await openNewList();
    await enterText('List name', '  Weekly   shop ');
    await userEvent.press(screen.getByRole('radio', { name: 'Green' }));

    await pressButton('Save');

    expect(getLists(store)).toMatchObject([{ name: 'Weekly shop', color: 'green' }]);
  });

  it('opens the saved list', async () => {
    await openNewList();
    await enterText('List name', 'Weekly shop');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Weekly shop' })).toBeOnTheScreen();
  });

  it('preselects a colour that no other list has', async () => {
    const device = await createTestDevice();
    createList(device.store, { name: 'Chores', color: null });

    await openNewList(device);

    expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  });

  it('refuses a blank name', async () => {
    await openNewList();
    await enterText('List name', '   ');

    await pressButton('Save');

    expect(screen.getByText('Give the list a name')).toBeOnTheScreen();
  });

  it('keeps an over-long name, and states the limit', async () => {
    const { store } = await openNewList();
    await enterText('List name', 'a'.repeat(61));

    await pressButton('Save');

    expect(screen.getByDisplayValue('a'.repeat(61))).toBeOnTheScreen();
    expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
    expect(getLists(store)).toEqual([]);
  });

  it('creates one list on a double tap', async () => {
    const { store } = await openNewList();
    await enterText('List name', 'Weekly shop');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await flushPromises();

    expect(getLists(store)).toHaveLength(1);
  });

  it('keeps the name when the write fails', async () => {
    const { store } = await openNewList();
    await enterText('List name', 'Weekly shop');
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(store.database, 'transaction').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Weekly shop')).toBeOnTheScreen();
  });

  it('closes without a question while the name is empty', async () => {
    await openNewList();

    await pressButton('Close');

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('keeps the name when the user declines to discard it', async () => {
    await openNewList();
    await enterText('List name', 'Weekly shop');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Weekly shop')).toBeOnTheScreen();
  });

  it('closes when the user discards the name', async () => {
    await openNewList();
    await enterText('List name', 'Weekly shop');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });
});

describe('New list with a template', () => {
  async function openWithTemplate() {
    const device = await createTestDevice();
    copyToTemplate(device.store, 'Travel', [{ title: 'Passport', recurrence: null }]);
    return openNewList(device);
  }

  async function chooseTemplate() {
    await userEvent.press(screen.getByRole('radio', { name: /Travel/ }));
    await flushPromises();
  }

  it('takes the name and the items of the template', async () => {
    const { store } = await openWithTemplate();
    await chooseTemplate();

    await pressButton('Save');

    const [list] = getLists(store);
    expect(list.name).toBe('Travel');
    expect(getItems(store, list.id)).toMatchObject([{ title: 'Passport' }]);
  });

  it('keeps a name that the user typed', async () => {
    await openWithTemplate();
    await enterText('List name', 'Lisbon');

    await chooseTemplate();

    expect(screen.getByDisplayValue('Lisbon')).toBeOnTheScreen();
  });
});

describe('Edit list', () => {
  it('shows the new name in the list after saving', async () => {
    const { owner } = await createSharedList();
    await openEditList(owner);
    await enterText('List name', 'Big shop');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Big shop' })).toBeOnTheScreen();
  });

  it('keeps a name that another member changed while the form was open', async () => {
    const { owner, member, listId } = await createSharedList();
    await openEditList(owner);
    await userEvent.press(screen.getByRole('radio', { name: 'Pink' }));
    await act(async () => {
      updateList(member.store, listId, { name: 'Big shop' });
      await member.sync();
      await owner.sync();
    });

    await pressButton('Save');

    expect(getList(owner.store, listId)).toMatchObject({ name: 'Big shop', color: 'pink' });
  });

  it('states that deleting affects the other members', async () => {
    const { owner } = await createSharedList();
    await openEditList(owner);

    await pressButton('Delete list');

    expect(screen.getByText(/deleted for you and 1 other member\./)).toBeOnTheScreen();
  });

  it('returns to Lists after a confirmed deletion, despite unsaved edits', async () => {
    const { owner } = await createSharedList();
    await openEditList(owner);
    await enterText('List name', 'Big shop');
    await pressButton('Delete list');

    await pressButton('Delete');

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('does not offer deletion to a member', async () => {
    const { member } = await createSharedList();

    await openEditList(member);

    expect(screen.queryByRole('button', { name: 'Delete list' })).toBeNull();
  });
});
