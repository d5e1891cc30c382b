import { HOUR_MS } from '../src/domain/time';
import {
  addItems,
  createList,
  expect,
  expectActiveTitles,
  getButton,
  getItem,
  getTextbox,
  getVisibleText,
  joinList,
  shareList,
  test,
} from './support';

test('two phones share a list, and its recurring item comes back on both', async ({
  openDevice,
}) => {
  const owner = await openDevice();
  await createList(owner.page, 'Weekly shop');
  await addItems(owner.page, ['Milk', 'Bread', 'Coffee']);
  await getButton(owner.page, 'Edit Milk').click();
  await owner.page.getByRole('switch', { name: 'Repeat' }).click();
  await getTextbox(owner.page, 'Interval').fill('2');
  await owner.page.getByRole('radio', { name: 'Hours' }).click();
  await getButton(owner.page, 'Save').click();
  await getItem(owner.page, 'Milk').click();
  await expectActiveTitles(owner.page, ['Bread', 'Coffee']);
  const code = await shareList(owner.page);

  const member = await openDevice();
  await joinList(member.page, code);
  await expectActiveTitles(member.page, ['Bread', 'Coffee']);
  await getButton(member.page, 'Done · 1').click();
  await expect(getVisibleText(member.page, 'Back in 2 h')).toBeVisible();

  for (const device of [owner, member]) {
    await device.advanceClock(2 * HOUR_MS);
    await expectActiveTitles(device.page, ['Milk', 'Bread', 'Coffee']);
  }
});
