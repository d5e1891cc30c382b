import { act, screen } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { countRequests, failOnce } from '../../../test/network-helpers';
import { openListScreen } from '../../../test/render-app';
import { pressButton, pressButtonTwice, setConnected } from '../../../test/screen-actions';
import { getLists } from '../../db/lists';
import { setDisplayName } from '../../db/profile';

async function createNamedMembers() {
  const { owner, member, listId } = await createSharedList();
  setDisplayName(owner.store, 'Maya');
  setDisplayName(member.store, 'Tom');
  for (const device of [owner, member, owner]) {
    await device.sync();
  }
  const memberId = member.tokenStore.tokens.userId;
  return {
    owner,
    member,
    listId,
    memberId,
    removeRoute: `DELETE /lists/${listId}/members/${memberId}`,
  };
}

describe('Members, for the owner', () => {
  it('has no Leave list button', async () => {
    await openListScreen((await createNamedMembers()).owner, 'Members');

    expect(screen.queryByText('Leave list')).not.toBeOnTheScreen();
  });

  it('removes a member with one request for a double tap', async () => {
    const { owner, removeRoute } = await createNamedMembers();
    await openListScreen(owner, 'Members');
    await pressButton('Remove Tom');

    await pressButtonTwice('Remove');

    expect(screen.getByText('Members · 1 of 20')).toBeOnTheScreen();
    expect(countRequests(owner, removeRoute)).toBe(1);
  });

  it('keeps the member when the dialog is cancelled', async () => {
    await openListScreen((await createNamedMembers()).owner, 'Members');
    await pressButton('Remove Tom');

    await pressButton('Cancel');

    expect(screen.getByText('Members · 2 of 20')).toBeOnTheScreen();
  });

  it('reports a failed removal in the dialog', async () => {
    const { owner, removeRoute } = await createNamedMembers();
    await openListScreen(owner, 'Members');
    failOnce(owner, removeRoute, 500, 'internal_error');
    await pressButton('Remove Tom');

    await pressButton('Remove');

    expect(screen.getByText(/^Couldn’t remove a member/)).toBeOnTheScreen();
  });

  it('says that removing needs a connection', async () => {
    const { owner } = await createNamedMembers();
    await openListScreen(owner, 'Members');

    await setConnected(owner, false);

    expect(screen.getByText('Connect to remove a member.')).toBeOnTheScreen();
  });
});

describe('Members, for a member', () => {
  it('shows each name, role and join date', async () => {
    await openListScreen((await createNamedMembers()).member, 'Members');

    for (const text of ['Maya', 'Owner', 'Tom (you)', 'Member']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getAllByText(/^Joined /)).toHaveLength(2);
  });

  it('has none of the owner’s controls', async () => {
    await openListScreen((await createNamedMembers()).member, 'Members');

    expect(screen.queryAllByRole('button', { name: /Remove|Invite/ })).toEqual([]);
  });

  it('returns to Lists after leaving', async () => {
    await openListScreen((await createNamedMembers()).member, 'Members');
    await pressButton('Leave list');

    await pressButton('Leave');

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
    expect(screen.getByText('Left “Weekly shop”')).toBeOnTheScreen();
  });

  it('keeps the list when leaving is attempted offline', async () => {
    const { member } = await createNamedMembers();
    await openListScreen(member, 'Members');
    await setConnected(member, false);
    await pressButton('Leave list');

    await pressButton('Leave');

    expect(screen.getByText(/^Connect to leave this list\. The server/)).toBeOnTheScreen();
    expect(getLists(member.store)).toHaveLength(1);
  });

  it('returns to Lists with a notice after being removed', async () => {
    const { owner, member, listId, memberId } = await createNamedMembers();
    await openListScreen(member, 'Members');

    await act(async () => {
      await owner.runtime.sharing.removeMember(listId, memberId);
      await member.sync();
    });

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
    expect(screen.getByText(/no longer have access to “Weekly shop”/)).toBeOnTheScreen();
  });
});
