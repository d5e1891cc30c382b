import { act, fireEvent, screen } from '@testing-library/react-native';

import { addListMember, createSharedList } from '../../../test/create-shared-list';
import { getTitles } from '../../../test/list-factories';
import { renderWithRuntime } from '../../../test/render-component';
import { deleteItem, updateItem } from '../../db/items';
import { createList, deleteList } from '../../db/lists';
import { getListRemovals } from '../../db/sync/notices';
import { SyncNotices } from './sync-notices';

const REMOVAL_MESSAGE = /^You no longer have access to “Weekly shop”\./;

async function createDeletedList() {
  const shared = await createSharedList();
  deleteList(shared.owner.store, shared.listId);
  await shared.owner.sync();
  return shared;
}

async function renderLostEdit() {
  const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
  deleteItem(owner.store, itemIds[0]);
  await owner.sync();
  updateItem(member.store, itemIds[0], { title: 'Oat milk' });
  await member.sync();
  await renderWithRuntime(member, <SyncNotices />);
  return { member, listId };
}

it('names a removed list once', async () => {
  const { member } = await createDeletedList();
  await renderWithRuntime(member, <SyncNotices />);

  await act(() => member.sync());

  expect(screen.getByText(REMOVAL_MESSAGE)).toBeOnTheScreen();
  expect(getListRemovals(member.store)).toEqual([]);
});

it('holds a notice from the background until the foreground', async () => {
  const { member } = await createDeletedList();
  member.isForeground.set(false);
  await renderWithRuntime(member, <SyncNotices />);
  await act(() => member.sync());
  expect(screen.queryByText(REMOVAL_MESSAGE)).toBeNull();

  await act(async () => member.isForeground.set(true));

  expect(screen.getByText(REMOVAL_MESSAGE)).toBeOnTheScreen();
});

it('names several removed lists in one toast', async () => {
  const { owner, member } = await createSharedList();
  owner.clock.advance(1000);
  await addListMember(owner, member, createList(owner.store, { name: 'Plants', color: null }));
  await owner.runtime.account.deleteAccount();
  await member.sync();

  await renderWithRuntime(member, <SyncNotices />);

  expect(
    screen.getByText('You no longer have access to “Weekly shop” and “Plants”.'),
  ).toBeOnTheScreen();
});

it('restores an edit of a deleted item', async () => {
  const { member, listId } = await renderLostEdit();
  expect(screen.getByText(/^“Oat milk” was deleted on another phone/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));

  expect(getTitles(member.store, listId)).toEqual(['Oat milk']);
  expect(screen.queryByText('An edit wasn’t saved')).toBeNull();
});

it('discards an edit of a deleted item', async () => {
  const { member, listId } = await renderLostEdit();

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(getTitles(member.store, listId)).toEqual([]);
  expect(screen.queryByText('An edit wasn’t saved')).toBeNull();
});
