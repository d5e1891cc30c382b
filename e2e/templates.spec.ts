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
  openTab,
  selectListMenuAction,
  shareList,
  test,
  waitUntilSynced,
} from './support';
import { buildTitles, getSummaryButton, openTemplateSheet } from './support/template-flows';

const TRAVEL = { name: 'Travel', items: ['Passport', 'Chargers', 'Sunscreen'] };

test('acceptance 5: a saved template imports with the same order and recurrence', async ({
  page,
}) => {
  await createList(page, 'Lisbon');
  await addItems(page, [
    'Passport',
    'Sunscreen every 2 hours',
    'Chargers',
    'Call home every 3 days',
    'Adapter',
  ]);
  await selectListMenuAction(page, 'Save as template');
  await getTextbox(page, 'Template name').fill('Travel');
  await getButton(page, 'Save').click();
  await goBack(page);
  await createList(page, 'Porto');

  await selectListMenuAction(page, 'Import template');
  await getSummaryButton(page.getByRole('dialog'), 'Import Travel').click();

  await expectActiveTitles(page, ['Passport', 'Sunscreen', 'Chargers', 'Call home', 'Adapter']);
  await expect(getItem(page, 'Sunscreen')).toContainText('Every 2 hours');
  await expect(getItem(page, 'Call home')).toContainText('Every 3 days');
  await expect(getVisibleText(page, /^Every \d/)).toHaveCount(2);
});

test('an empty list imports a suggested template in one tap', async ({ device, page }) => {
  await device.seed({ templates: [TRAVEL] });
  await createList(page, 'Porto');
  await expectAccessible(page);

  await getSummaryButton(page, 'Import Travel').click();

  await expectActiveTitles(page, TRAVEL.items);
});

test('one Undo removes a whole import', async ({ device, page }) => {
  await device.seed({ lists: [{ name: 'Porto', items: ['Tickets'] }], templates: [TRAVEL] });
  await openTemplateSheet(page, 'Travel');
  await expectAccessible(page);
  await getButton(page, 'Import into…').click();
  await expectAccessible(page);
  await getSummaryButton(page.getByRole('dialog'), 'Porto').click();
  await expectActiveTitles(page, ['Tickets', ...TRAVEL.items]);

  await getButton(page, 'Undo').click();

  await expectActiveTitles(page, ['Tickets']);
});

test('the preview imports only the lines that are not in the list', async ({ device, page }) => {
  await device.seed({ lists: [{ name: 'Porto', items: ['Chargers'] }], templates: [TRAVEL] });
  await openList(page, 'Porto');
  await selectListMenuAction(page, 'Import template');
  await expectAccessible(page);
  await getButton(page, 'Choose items from Travel').click();
  await expectAccessible(page);

  await getButton(page, 'Add 2 items').click();

  await expectActiveTitles(page, ['Chargers', 'Passport', 'Sunscreen']);
});

test('a new list starts from a template, under its name', async ({ device, page }) => {
  await device.seed({ templates: [TRAVEL] });
  await openTemplateSheet(page, 'Travel');
  await getButton(page, 'New list from template').click();
  await expect(getTextbox(page, 'List name')).toHaveValue('Travel');
  await expectAccessible(page);

  await getButton(page, 'Save').click();

  await expectActiveTitles(page, TRAVEL.items);
});

test('300 lines imported offline reach the server and a member in order', async ({
  openDevice,
  sql,
}) => {
  const titles = buildTitles(300);
  const owner = await openDevice();
  const member = await openDevice({ seed: { templates: [{ name: 'Long', items: titles }] } });
  await createList(owner.page, 'Stocktake');
  await joinList(member.page, await shareList(owner.page));
  await member.goOffline();
  await getSummaryButton(member.page, 'Import Long').click();

  await member.goOnline();
  await waitUntilSynced(member.page);

  const { userId } = await member.getTokens();
  const rows = await sql`select title from items where created_by = ${userId} order by position`;
  expect(rows.map((row) => row.title)).toEqual(titles);
  await expect(owner.page.getByRole('checkbox').first()).toHaveAccessibleName('Line 1');
  await goBack(owner.page);
  await expect(getVisibleText(owner.page, '300 open items')).toBeVisible();
});

test("a member's template stays private from the list's owner", async ({ openDevice }) => {
  const owner = await openDevice({ seed: { lists: [{ name: 'Shop', items: ['Milk'] }] } });
  const member = await openDevice();
  await openList(owner.page, 'Shop');
  await joinList(member.page, await shareList(owner.page));
  await selectListMenuAction(member.page, 'Save as template');
  await expectAccessible(member.page);
  await getButton(member.page, 'Save').click();
  await expect(getVisibleText(member.page, 'Saved template “Shop”')).toBeVisible();

  // The item follows the template in the outbox, so its arrival proves a later pull.
  await addItems(member.page, ['Eggs']);
  await expectActiveTitles(owner.page, ['Milk', 'Eggs']);

  await goBack(owner.page);
  await openTab(owner.page, 'Templates');
  await expect(getVisibleText(owner.page, 'No templates yet')).toBeVisible();
  await expectAccessible(owner.page);
});

test('search finds a template by one of its lines', async ({ device, page }) => {
  const others = buildTitles(30).map((name) => ({ name, items: ['Milk'] }));
  await device.seed({ templates: [...others, TRAVEL] });
  await openTab(page, 'Templates');

  await page.getByRole('searchbox', { name: 'Search templates' }).fill('passport');

  await expect(page.getByRole('button', { name: /\d items?$/ })).toHaveText([/Travel/]);
  await expectAccessible(page);
});
