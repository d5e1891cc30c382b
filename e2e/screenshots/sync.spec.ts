import { STORAGE_KEYS } from '../../dev/storage-keys';
import {
  addItems,
  deleteItem,
  editItem,
  expect,
  getButton,
  getVisibleText,
  goBack,
  openList,
  openTab,
  SAMPLE_SEED,
  selectListMenuAction,
  test,
  waitUntilSynced,
} from '../support';
import { openSharedList } from '../support/sharing-flows';

test('offline with pending changes', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await waitUntilSynced(page);
  await device.goOffline();
  await openList(page, 'Weekly shop');
  await addItems(page, ['Basil', 'Parmesan', 'Pine nuts']);
  await capture(page, 'sync-offline-list');
  await goBack(page);
  await capture(page, 'sync-offline-lists', { hasLargeText: true });
  await openTab(page, 'Settings');
  await capture(page, 'sync-offline-settings', { hasLargeText: true });
});

test('server failure', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await waitUntilSynced(page);
  await page.route('**/sync/**', (route) =>
    route.fulfill({ status: 500, json: { statusCode: 500, errorCode: 'internal_error' } }),
  );
  await openList(page, 'Weekly shop');
  await addItems(page, ['Basil']);
  await goBack(page);
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, '1 change pending')).toBeVisible();
  await capture(page, 'sync-failed-settings');
});

test('paused', async ({ device, page, capture, sql }) => {
  await device.seed(SAMPLE_SEED);
  await waitUntilSynced(page);
  const tokens = await device.getTokens();
  await sql`delete from refresh_tokens where user_id = ${tokens.userId}`;
  await device.setStorageItem(
    STORAGE_KEYS.tokens,
    JSON.stringify({ ...tokens, accessToken: 'expired' }),
  );
  await device.launch();
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, /^This phone was signed out/).last()).toBeVisible();
  await capture(page, 'sync-paused-settings');
});

test('list deleted by its owner', async ({ openDevice, capture }) => {
  const { owner, member } = await openSharedList(openDevice, ['Milk']);
  await selectListMenuAction(owner.page, 'Edit list');
  await getButton(owner.page, 'Delete list').click();
  await capture(owner.page, 'list-delete-shared');
  await getButton(owner.page, 'Delete').click();
  await capture(member.page, 'sync-list-removed', { toastText: 'You no longer have access' });
});

test('lost edit', async ({ openDevice, capture }) => {
  const { owner, member } = await openSharedList(openDevice, ['Milk', 'Bread', 'Eggs']);
  await member.goOffline();
  await editItem(member.page, 'Milk', 'Title', 'Oat milk, the barista one');
  await deleteItem(owner.page, 'Milk');
  await waitUntilSynced(owner.page);
  await member.goOnline();
  await expect(getButton(member.page, 'Restore')).toBeVisible();
  await capture(member.page, 'sync-lost-edit', { hasLargeText: true });
});
