import {
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  goBack,
  openTab,
  SAMPLE_SEED,
  test,
  waitUntilSynced,
} from '../support';
import {
  confirmAddress,
  failRequests,
  openLinkEmail,
  openSharedList,
  readConfirmationCode,
  revokeSession,
  submitAddress,
  submitConfirmationCode,
} from '../support/sharing-flows';

async function waitForText(page, text) {
  await expect(getVisibleText(page, text)).toBeVisible();
}

test('settings', async ({ page, capture }) => {
  await waitUntilSynced(page);
  await openTab(page, 'Settings');
  await capture(page, 'settings-new');
  await page.getByRole('button', { name: 'Display name' }).click();
  await getTextbox(page, 'Display name').fill('Alexandra Featherstonehaugh-Nguyen');
  await capture(page, 'settings-name-too-long');
  await getTextbox(page, 'Display name').fill('Maya');
  await capture(page, 'settings-name');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 100 } });
  await capture(page, 'settings-name-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await capture(page, 'settings', { hasLargeText: true });
});

test('account deletion', async ({ openDevice, capture }) => {
  const { owner } = await openSharedList(openDevice);
  const { page } = owner;
  await goBack(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Delete my account and data').click();
  await capture(page, 'settings-delete', { hasLargeText: true });
  await owner.goOffline();
  await getButton(page, 'Delete everything').click();
  await capture(page, 'settings-delete-offline');
  await owner.goOnline();
  await getButton(page, 'Delete everything').click();
  await capture(page, 'settings-deleted', { toastText: 'Your account and data were deleted' });
});

test('link e-mail', async ({ page, mailbox, sql, capture }) => {
  const address = 'maya.lind@example.com';
  await openLinkEmail(page);
  await capture(page, 'link-email', { hasLargeText: true });
  await submitAddress(page, 'maya.lind@example');
  await capture(page, 'link-email-invalid');
  await failRequests(page, '**/link/start', 503, 'mail_unavailable');
  await submitAddress(page, address);
  await waitForText(page, 'Couldn’t send the e-mail');
  await capture(page, 'link-email-failed');
  await page.unroute('**/link/start');
  await submitAddress(page, address);
  await waitForText(page, 'Check your e-mail');
  await capture(page, 'link-email-sent', { hasLargeText: true });
  await submitConfirmationCode(page, 'WMW7K4QX');
  await waitForText(page, 'That code isn’t right');
  await capture(page, 'link-email-wrong-code');
  await sql`update email_confirmations set expires_at = now() where email = ${address}`;
  await submitConfirmationCode(page, readConfirmationCode(await mailbox.takeMail(address)));
  await waitForText(page, 'That code has expired');
  await capture(page, 'link-email-expired');
  await getButton(page, 'Send a new code').click();
  await capture(page, 'link-email-resent', { toastText: 'Sent a new code' });
  await submitConfirmationCode(page, readConfirmationCode(await mailbox.takeMail(address)));
  await waitForText(page, 'E-mail linked');
  await capture(page, 'link-email-linked');
  await getButton(page, 'Done').click();
  await capture(page, 'settings-linked');
});

test('sign in', async ({ device, page, mailbox, capture }) => {
  await device.launch('/link-email/K7MQ4XAB');
  await capture(page, 'link-email-from-link');
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign in with e-mail').click();
  await capture(page, 'sign-in');
  await confirmAddress(page, mailbox, 'tom.okafor@example.com');
  await capture(page, 'sign-in-unknown-address');
});

test('reconnect', async ({ device, page, mailbox, sql, capture }) => {
  await device.seed(SAMPLE_SEED);
  await waitUntilSynced(page);
  await revokeSession(device, sql);
  await capture(page, 'reconnect-banner');
  await getButton(page, 'Reconnect').click();
  await capture(page, 'reconnect', { hasLargeText: true });
  await getButton(page, 'Continue on a new account').click();
  await capture(page, 'reconnect-new-account');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Sign in with e-mail').click();
  await capture(page, 'reconnect-sign-in');
  await confirmAddress(page, mailbox, 'noor.haddad@example.com');
  await capture(page, 'reconnect-copied');
});
