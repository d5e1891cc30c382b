import { expect, expectActiveTitles, getVisibleText, openList, test } from './support';

test('a fresh install is empty', async ({ page }) => {
  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();
});

test('data written just before an offline relaunch is still there', async ({ openDevice }) => {
  const device = await openDevice({ isOffline: true });
  await device.seed({ lists: [{ name: 'Weekly shop', items: ['Milk', 'Eggs'] }] });

  await device.launch();

  await openList(device.page, 'Weekly shop');
  await expectActiveTitles(device.page, ['Milk', 'Eggs']);
});

test('the preview loads the sample lists only once', async ({ device, page }) => {
  await device.launch('/?sample');
  await expect(getVisibleText(page, 'Plants')).toBeVisible();

  await device.launch('/?sample');

  await expect(getVisibleText(page, 'Plants')).toBeVisible();
  await expect(getVisibleText(page, 'Weekly shop')).toHaveCount(1);
});
