import type { Page } from '@playwright/test';

import type { Device } from './device';
import {
  expectActiveTitles,
  getButton,
  getItem,
  getTextbox,
  joinList,
  openList,
  shareList,
  waitUntilSynced,
} from './flows';
import { swipeLeft } from './gestures';

/** Returns two synced devices that both show the list "Weekly shop". */
export async function openSharedList(openDevice: () => Promise<Device>, titles: string[]) {
  const owner = await openDevice();
  const member = await openDevice();
  await owner.seed({ lists: [{ name: 'Weekly shop', color: 'green', items: titles }] });
  await openList(owner.page, 'Weekly shop');
  await joinList(member.page, await shareList(owner.page));
  await expectActiveTitles(member.page, titles);
  await waitUntilSynced(owner.page);
  return { owner, member };
}

export async function editItem(page: Page, title: string, fieldName: string, text: string) {
  await getButton(page, `Edit ${title}`).click();
  await getTextbox(page, fieldName).fill(text);
  await getButton(page, 'Save').click();
}

export async function deleteItem(page: Page, title: string) {
  await swipeLeft(getItem(page, title));
  await page.getByText('Delete', { exact: true }).filter({ visible: true }).first().click();
}
