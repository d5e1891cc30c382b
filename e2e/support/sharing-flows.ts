import { expect, type Page } from '@playwright/test';
import type { Sql } from 'postgres';

import type { CaughtMail } from '../../dev/mail-catcher';
import { STORAGE_KEYS } from '../../dev/storage-keys';
import type { Device } from './device';
import {
  expectActiveTitles,
  getButton,
  getTextbox,
  joinList,
  openList,
  openTab,
  shareList,
  waitUntilSynced,
} from './flows';

const WEEKLY_SHOP = { name: 'Weekly shop', color: 'green', items: ['Milk', 'Bread'] };

export const WEEKLY_SHOP_SEED = { displayName: 'Maya', lists: [WEEKLY_SHOP] };

/** Returns the synced devices of Maya, the owner, and Tom, both showing "Weekly shop". */
export async function openSharedList(openDevice, titles = WEEKLY_SHOP.items) {
  const seed = { ...WEEKLY_SHOP_SEED, lists: [{ ...WEEKLY_SHOP, items: titles }] };
  const owner: Device = await openDevice({ seed });
  const member: Device = await openDevice({ seed: { displayName: 'Tom' } });
  await openList(owner.page, 'Weekly shop');
  const code = await shareList(owner.page);
  await joinList(member.page, code);
  await expectActiveTitles(member.page, titles);
  await waitUntilSynced(owner.page);
  return { owner, member, code };
}

export async function openLinkEmail(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Link e-mail' }).click();
}

export async function submitAddress(page: Page, address: string): Promise<void> {
  await getTextbox(page, 'E-mail').fill(address);
  await getButton(page, 'Send code').click();
}

export async function submitConfirmationCode(page: Page, code: string): Promise<void> {
  await getTextbox(page, 'Confirmation code').fill(code);
  await getButton(page, 'Confirm').click();
}

export function readConfirmationCode(mail: CaughtMail): string {
  return /^[A-Z2-9]{8}$/m.exec(mail.text)[0];
}

/** Goes from the address form to the success message. */
export async function confirmAddress(page: Page, mailbox, address: string): Promise<void> {
  await submitAddress(page, address);
  await submitConfirmationCode(page, readConfirmationCode(await mailbox.takeMail(address)));
  await expect(getButton(page, 'Done')).toBeVisible();
}

/** Links `address` from any tab, and ends on Lists. */
export async function linkEmail(page: Page, mailbox, address: string): Promise<void> {
  await openLinkEmail(page);
  await confirmAddress(page, mailbox, address);
  await getButton(page, 'Done').click();
  await openTab(page, 'Lists');
}

/** Relaunches the device with an expired access token and a refresh token that the server refuses. */
export async function revokeSession(device: Device, sql: Sql): Promise<void> {
  const tokens = await device.getTokens();
  await sql`delete from refresh_tokens where user_id = ${tokens.userId}`;
  await device.setStorageItem(
    STORAGE_KEYS.tokens,
    JSON.stringify({ ...tokens, accessToken: 'expired' }),
  );
  await device.launch();
  await expect(getButton(device.page, 'Reconnect')).toBeVisible();
}

/** Answers the page's requests to `urlPattern` with an API error. */
export async function failRequests(
  page: Page,
  urlPattern: string,
  status: number,
  errorCode: string,
) {
  const json = { statusCode: status, errorCode, message: errorCode };
  await page.route(urlPattern, (route) => route.fulfill({ status, json }));
}

/** Leaves the page's requests to `urlPattern` unanswered. */
export async function stallRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, () => {});
}
