import type { Page } from '@playwright/test';

import { ApiUser } from '../../test/api-user';
import { getVisibleText, goBack, openList, shareList } from '../support';

/** Shares a list with `memberCount` new accounts. It starts and ends on Lists. */
export async function addMembers(
  page: Page,
  serverUrl: string,
  listName: string,
  memberCount: number,
): Promise<void> {
  await openList(page, listName);
  const code = await shareList(page);
  for (let index = 0; index < memberCount; index += 1) {
    const user = await ApiUser.create({ url: serverUrl, fetch });
    await user.join(code);
  }
  await goBack(page);
  await getVisibleText(page, 'Code copied').waitFor({ state: 'hidden' });
}
