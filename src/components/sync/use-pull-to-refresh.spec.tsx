import { act, screen } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { getTitles } from '../../../test/list-factories';
import { renderWithRuntime } from '../../../test/render-component';
import { addItems } from '../../db/items';
import { usePullToRefresh } from './use-pull-to-refresh';

function RefreshableView() {
  return <ScrollView refreshControl={usePullToRefresh()} />;
}

const getControlProps = () => screen.UNSAFE_getByType(RefreshControl).props;

it('fetches the changes, and then stops refreshing', async () => {
  const { owner, member, listId } = await createSharedList();
  addItems(owner.store, listId, [{ title: 'Milk', recurrence: null }]);
  await owner.sync();
  await renderWithRuntime(member, <RefreshableView />);

  await act(() => getControlProps().onRefresh());

  expect(getTitles(member.store, listId)).toEqual(['Milk']);
  expect(getControlProps().refreshing).toBe(false);
});

it('says why nothing was fetched without a connection', async () => {
  const { member } = await createSharedList();
  member.isConnected.set(false);
  await renderWithRuntime(member, <RefreshableView />);

  await act(() => getControlProps().onRefresh());

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});
