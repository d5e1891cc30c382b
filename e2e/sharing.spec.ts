import {
  addItems,
  createList,
  expect,
  expectAccessible,
  expectActiveTitles,
  getButton,
  getItem,
  getTextbox,
  getVisibleText,
  goBack,
  joinList,
  openList,
  selectListMenuAction,
  shareList,
  submitInviteCode,
  test,
  waitUntilSynced,
} from './support';
import { openSharedList, WEEKLY_SHOP_SEED } from './support/sharing-flows';

const REMOVAL_NOTICE = /You no longer have access to “Weekly shop”/;

async function openOwnerWithCode(openDevice) {
  const owner = await openDevice({ seed: WEEKLY_SHOP_SEED });
  await openList(owner.page, 'Weekly shop');
  return { owner, code: await shareList(owner.page) };
}

async function expectCodeRefused(page, code) {
  await submitInviteCode(page, code);
  await expect(getVisibleText(page, 'Code not found or expired')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();
}

async function removeTom(page) {
  await selectListMenuAction(page, 'Members');
  await getButton(page, 'Remove Tom').click();
  await expectAccessible(page);
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(page, 'Members · 1 of 20')).toBeVisible();
}

test('acceptance 6: a second device joins by code, and Members shows two people', async ({
  openDevice,
  page,
}) => {
  const { owner, code } = await openOwnerWithCode(openDevice);

  await joinList(page, code);

  await expectActiveTitles(page, ['Milk', 'Bread']);
  await selectListMenuAction(page, 'Members');
  await expect(getVisibleText(page, 'Members · 2 of 20')).toBeVisible();
  await expect(getVisibleText(page, 'Maya')).toBeVisible();
  await expectAccessible(page);
  const ownName = await getVisibleText(page, /^Anonymous \w+ \(you\)$/).innerText();
  await selectListMenuAction(owner.page, 'Share');
  await expect(getVisibleText(owner.page, ownName.replace(' (you)', ''))).toBeVisible();
  await expectAccessible(owner.page);
});

test('acceptance 7: a revoked code is refused, and no list is added', async ({
  openDevice,
  page,
}) => {
  const { owner, code } = await openOwnerWithCode(openDevice);
  await selectListMenuAction(owner.page, 'Share');
  await getButton(owner.page, 'Revoke and make new').click();
  await getButton(owner.page, 'Revoke').click();
  await expect(getVisibleText(owner.page, 'New code ready')).toBeVisible();

  await expectCodeRefused(page, code);
});

test('acceptance 7: a code older than 7 days is refused, and no list is added', async ({
  openDevice,
  page,
  sql,
}) => {
  const { code } = await openOwnerWithCode(openDevice);
  await sql`update invite_codes set expires_at = expires_at - interval '7 days' where code = ${code}`;

  await expectCodeRefused(page, code);
});

test('acceptance 8: a member who is removed while offline loses the list and the pending edits', async ({
  openDevice,
}) => {
  const { owner, member } = await openSharedList(openDevice);
  await member.goOffline();
  await addItems(member.page, ['Crisps']);
  await getItem(member.page, 'Milk').click();
  await expectActiveTitles(member.page, ['Bread', 'Crisps']);
  await removeTom(owner.page);

  await member.goOnline();

  await expect(getVisibleText(member.page, REMOVAL_NOTICE)).toBeVisible();
  await expect(getVisibleText(member.page, 'No lists yet')).toBeVisible();
  await waitUntilSynced(member.page);
  await goBack(owner.page);
  // A fresh install shows what the server has.
  const newMember = await openDevice();
  await joinList(newMember.page, await shareList(owner.page));
  await expectActiveTitles(newMember.page, ['Milk', 'Bread']);
});

test('a list that is deleted while its item is being edited returns to Lists with a notice', async ({
  openDevice,
}) => {
  const { owner, member } = await openSharedList(openDevice);
  await getButton(member.page, 'Edit Milk').click();
  await getTextbox(member.page, 'Title').fill('Oat milk');

  await selectListMenuAction(owner.page, 'Edit list');
  await getButton(owner.page, 'Delete list').click();
  await getButton(owner.page, 'Delete').click();

  await expect(getVisibleText(member.page, REMOVAL_NOTICE)).toBeVisible();
  await expect(getVisibleText(member.page, 'No lists yet')).toBeVisible();
});

test('a member who is removed while a dialog is open returns to a usable Lists screen', async ({
  openDevice,
}) => {
  const { owner, member } = await openSharedList(openDevice);
  await selectListMenuAction(member.page, 'Members');
  await getButton(member.page, 'Leave list').click();

  await removeTom(owner.page);

  await expect(getVisibleText(member.page, REMOVAL_NOTICE)).toBeVisible();
  await createList(member.page, 'My own shop');
});

test('a member leaves, and the owner sees it', async ({ openDevice }) => {
  const { owner, member } = await openSharedList(openDevice);
  await selectListMenuAction(owner.page, 'Members');
  await expect(getVisibleText(owner.page, 'Members · 2 of 20')).toBeVisible();

  await selectListMenuAction(member.page, 'Members');
  await getButton(member.page, 'Leave list').click();
  await getButton(member.page, 'Leave').click();

  await expect(getVisibleText(member.page, 'Left “Weekly shop”')).toBeVisible();
  await expect(getVisibleText(member.page, 'No lists yet')).toBeVisible();
  await expect(getVisibleText(owner.page, 'Members · 1 of 20')).toBeVisible();
});

test('a list that was made on a first launch without a network is shared after reconnecting', async ({
  openDevice,
  page,
}) => {
  const owner = await openDevice({ isOffline: true, seed: WEEKLY_SHOP_SEED });
  await openList(owner.page, 'Weekly shop');
  await selectListMenuAction(owner.page, 'Share');
  await expect(getVisibleText(owner.page, 'Connect to create a code')).toBeVisible();

  await owner.goOnline();
  await getButton(owner.page, 'Share invite').click();

  // The whole message is pasted into the code field.
  await joinList(page, (await owner.getSharedTexts())[0]);
  await expectActiveTitles(page, ['Milk', 'Bread']);
});

test('the link in the invite message leads to Join with the code filled in', async ({
  openDevice,
  device,
  page,
}) => {
  const { owner, code } = await openOwnerWithCode(openDevice);
  await selectListMenuAction(owner.page, 'Share');
  await getButton(owner.page, 'Share invite').click();
  const [message] = await owner.getSharedTexts();

  await page.goto(/http\S+$/.exec(message)[0]);
  const appLink = await page.locator('a[href^="tickback://"]').getAttribute('href');
  await device.launch(appLink.replace('tickback:/', ''));

  await expect(getTextbox(page, 'Invite code')).toHaveValue(code);
  await getButton(page, 'Join').click();
  await expectActiveTitles(page, ['Milk', 'Bread']);
});

test('typing a code key by key uppercases it and skips ambiguous characters', async ({ page }) => {
  await getButton(page, 'Join with code').click();
  await expect(getTextbox(page, 'Invite code')).toBeFocused();

  await page.keyboard.type('k7o m-q14xz');

  await expect(getTextbox(page, 'Invite code')).toHaveValue('K7MQ4X');
});
