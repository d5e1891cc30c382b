import {
  addItems,
  expect,
  expectAccessible,
  expectActiveTitles,
  getButton,
  getVisibleText,
  goBack,
  openList,
  openTab,
  selectListMenuAction,
  test,
  waitUntilSynced,
} from './support';
import {
  confirmAddress,
  linkEmail,
  openLinkEmail,
  openSharedList,
  revokeSession,
  submitAddress,
  WEEKLY_SHOP_SEED,
} from './support/sharing-flows';

function createAddress() {
  return `${crypto.randomUUID()}@example.com`;
}

/** Returns everything that the preview has stored: `localStorage` and the bytes of the SQLite file. */
async function readDeviceStorage(device) {
  // A relaunch saves the database file.
  await device.launch();
  return device.page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const storage = await waitForResult(indexedDB.open('tickback-preview'));
    const files = await waitForResult(storage.transaction('files').objectStore('files').getAll());
    return JSON.stringify(localStorage) + files.map((file) => new TextDecoder().decode(file));
  });
}

test('a new device signs in by e-mail, gets the lists and keeps its own', async ({
  openDevice,
  mailbox,
}) => {
  const address = createAddress();
  const oldDevice = await openDevice({ seed: WEEKLY_SHOP_SEED });
  await linkEmail(oldDevice.page, mailbox, address);
  const { page } = await openDevice({ seed: { lists: [{ name: 'Gifts', items: ['Scarf'] }] } });

  await openLinkEmail(page);
  await expectAccessible(page);
  await confirmAddress(page, mailbox, address);
  await expect(getVisibleText(page, 'You’re signed in')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'Gifts')).toBeVisible();
  await openList(page, 'Weekly shop');
  await expectActiveTitles(page, ['Milk', 'Bread']);
  await openList(oldDevice.page, 'Gifts');
  await expectActiveTitles(oldDevice.page, ['Scarf']);
});

test('an empty device signs in through the link in the e-mail, after the app was closed', async ({
  openDevice,
  device,
  page,
  mailbox,
  server,
}) => {
  const address = createAddress();
  await linkEmail((await openDevice({ seed: WEEKLY_SHOP_SEED })).page, mailbox, address);
  await getButton(page, 'Sign in with e-mail').click();
  await submitAddress(page, address);
  const mail = await mailbox.takeMail(address);

  await page.goto(server.url + new URL(/http\S+/.exec(mail.text)[0]).pathname);
  const appLink = await page.locator('a[href^="tickback://"]').getAttribute('href');
  await device.launch(appLink.replace('tickback:/', ''));
  await expectAccessible(page);
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();

  await openList(page, 'Weekly shop');
  await expectActiveTitles(page, ['Milk', 'Bread']);
});

test('Reconnect by e-mail uploads the edits that were made while signed out', async ({
  openDevice,
  mailbox,
  sql,
}) => {
  const address = createAddress();
  const { owner, member } = await openSharedList(openDevice);
  await goBack(owner.page);
  await linkEmail(owner.page, mailbox, address);
  await revokeSession(owner, sql);
  await openList(owner.page, 'Weekly shop');
  await addItems(owner.page, ['Coffee']);
  await goBack(owner.page);

  await getButton(owner.page, 'Reconnect').click();
  await expectAccessible(owner.page);
  await getButton(owner.page, 'Sign in with e-mail').click();
  await confirmAddress(owner.page, mailbox, address);
  await getButton(owner.page, 'Done').click();

  await expect(getButton(owner.page, 'New list')).toBeVisible();
  await expect(getButton(owner.page, 'Reconnect')).toBeHidden();
  await expectActiveTitles(member.page, ['Milk', 'Bread', 'Coffee']);
});

test('Reconnect on a new account keeps a shared list as a private copy', async ({
  openDevice,
  sql,
}) => {
  const { member } = await openSharedList(openDevice);
  const { page } = member;
  await revokeSession(member, sql);

  await getButton(page, 'Reconnect').click();
  await getButton(page, 'Continue on a new account').click();
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'Your lists are syncing again')).toBeVisible();
  await waitUntilSynced(page);
  await openList(page, 'Weekly shop');
  await expectActiveTitles(page, ['Milk', 'Bread']);
  await selectListMenuAction(page, 'Members');
  await expect(getVisibleText(page, 'Members · 1 of 20')).toBeVisible();
});

test('account deletion leaves nothing on the device, on the server or with members', async ({
  openDevice,
  mailbox,
  sql,
}) => {
  const address = createAddress();
  const { owner, member, code } = await openSharedList(openDevice);
  const { page } = owner;
  await owner.seed({ templates: [{ name: 'Travel', items: ['Passport'] }] });
  await selectListMenuAction(page, 'Reminders');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await expect.poll(() => owner.getNotifications()).toHaveProperty('0.listId');
  await owner.launch();
  await linkEmail(page, mailbox, address);
  const { userId, refreshToken } = await owner.getTokens();
  const personalTexts = ['Weekly shop', 'Bread', 'Passport', address, code, userId, refreshToken];
  const findStoredTexts = async () => {
    const storedText = await readDeviceStorage(owner);
    return personalTexts.filter((text) => storedText.includes(text));
  };
  expect(await findStoredTexts()).toEqual(personalTexts);

  await openTab(page, 'Settings');
  await expectAccessible(page);
  await getButton(page, 'Delete my account and data').click();
  await expect(page.getByRole('dialog')).toContainText('1 other person will lose “Weekly shop”');
  await getButton(page, 'Delete everything').click();

  await expect(getVisibleText(page, 'Your account and data were deleted')).toBeVisible();
  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();
  await expect.poll(() => owner.getNotifications()).toEqual([]);
  expect(await findStoredTexts()).toEqual([]);
  expect(await sql`select id from users where id = ${userId} or email = ${address}`).toEqual([]);
  await expect(getVisibleText(member.page, 'No lists yet')).toBeVisible();
});
