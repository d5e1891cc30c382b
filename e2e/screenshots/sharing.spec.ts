import { DAY_MS } from '../../src/domain/time';
import { ApiUser, buildChange } from '../../test/api-user';
import {
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  goBack,
  openList,
  selectListMenuAction,
  shareList,
  submitInviteCode,
  test,
} from '../support';
import {
  failRequests,
  openSharedList,
  stallRequests,
  WEEKLY_SHOP_SEED,
} from '../support/sharing-flows';

const MEMBER_NAMES = ['Tom', '', 'Alexandra Featherstonehaugh-Ng', '🌻 Gran', 'נועה', 'Tom', ''];

async function waitForText(page, text) {
  await expect(getVisibleText(page, text)).toBeVisible();
}

test('share', async ({ openDevice, capture }) => {
  const { owner } = await openSharedList(openDevice);
  const { page } = owner;
  await selectListMenuAction(page, 'Share');
  await waitForText(page, 'Tom');
  await capture(page, 'share', { hasLargeText: true });
  await getButton(page, 'Copy code').click();
  await capture(page, 'share-copied', { toastText: 'Code copied' });
  await getButton(page, 'Revoke and make new').click();
  await capture(page, 'share-revoke');
  await getButton(page, 'Revoke').click();
  await capture(page, 'share-revoked', { toastText: 'New code ready' });
  await owner.advanceClock(8 * DAY_MS);
  await waitForText(page, 'Your code has expired');
  await capture(page, 'share-expired');
});

test('share without a code', async ({ openDevice, capture }) => {
  const device = await openDevice({ isOffline: true, seed: { lists: WEEKLY_SHOP_SEED.lists } });
  const { page } = device;
  await openList(page, 'Weekly shop');
  await selectListMenuAction(page, 'Share');
  await capture(page, 'share-offline', { hasLargeText: true });
  await failRequests(page, '**/invite', 500, 'internal_error');
  await device.goOnline();
  await waitForText(page, 'Couldn’t create a code');
  await capture(page, 'share-failed');
  await stallRequests(page, '**/invite');
  await getButton(page, 'Try again').click();
  await capture(page, 'share-loading');
});

test('join', async ({ device, page, capture }) => {
  await getButton(page, 'Join with code').click();
  await capture(page, 'join', { hasLargeText: true });
  await getTextbox(page, 'Invite code').pressSequentially('k7mo');
  await capture(page, 'join-hint');
  await device.launch('/join/K7MQ4X');
  await capture(page, 'join-from-link');
  await getButton(page, 'Join').click();
  await waitForText(page, 'Code not found or expired');
  await capture(page, 'join-not-found', { hasLargeText: true });

  for (const [name, status, errorCode, title] of [
    ['join-full', 422, 'list_full', 'This list is full'],
    ['join-rate-limited', 429, 'rate_limited', 'Too many attempts'],
  ]) {
    await failRequests(page, '**/join', status, errorCode);
    await getButton(page, 'Join').click();
    await waitForText(page, title);
    await capture(page, name);
  }
  await device.goOffline();
  await getButton(page, 'Join').click();
  await capture(page, 'join-offline');
  await device.goOnline();
  await stallRequests(page, '**/join');
  await getButton(page, 'Join').click();
  await capture(page, 'join-loading');
});

test('members, as a member', async ({ openDevice, capture }) => {
  const { member, code } = await openSharedList(openDevice);
  const { page } = member;
  await goBack(page);
  await submitInviteCode(page, code);
  await waitForText(page, "You're already in this list");
  await capture(page, 'join-already-member');
  await getButton(page, 'Open list').click();
  await selectListMenuAction(page, 'Members');
  await capture(page, 'members-member');
  await member.goOffline();
  await capture(page, 'members-offline');
  await getButton(page, 'Leave list').click();
  await capture(page, 'members-leave');
  await getButton(page, 'Leave').click();
  await capture(page, 'members-leave-offline', { hasLargeText: true });
  await member.goOnline();
  await getButton(page, 'Leave').click();
  await capture(page, 'members-left', { toastText: 'Left “Weekly shop”' });
});

test('members, as the owner of a full list', async ({ device, page, server, capture }) => {
  await device.seed(WEEKLY_SHOP_SEED);
  await openList(page, 'Weekly shop');
  await selectListMenuAction(page, 'Members');
  await capture(page, 'members-alone');
  await goBack(page);
  const code = await shareList(page);
  for (let index = 0; index < 19; index += 1) {
    const user = await ApiUser.create({ url: server.url, fetch });
    await user.push(buildChange('user', 'me', { displayName: MEMBER_NAMES[index] ?? '' }));
    await user.join(code);
  }
  await selectListMenuAction(page, 'Share');
  await waitForText(page, 'This list is full');
  await capture(page, 'share-full');
  await goBack(page);
  await selectListMenuAction(page, 'Members');
  await capture(page, 'members-owner', { hasLargeText: true });
  await getButton(page, 'Remove Tom').click();
  await capture(page, 'members-remove');
  await getButton(page, 'Remove').click();
  await capture(page, 'members-removed', { toastText: 'Removed Tom' });
});
