import {
  dragOnto,
  expect,
  expectAccessible,
  getButton,
  getTextbox,
  openTab,
  startLongPress,
  test,
  waitUntilStable,
} from './support';
import {
  buildTitles,
  expectLineTitles,
  getSummaryButton,
  openTemplateEditor,
} from './support/template-flows';

const TRAVEL = { name: 'Travel', items: ['Passport', 'Chargers', 'Sunscreen'] };

test('a template made offline from typed and pasted lines survives a relaunch', async ({
  device,
  page,
}) => {
  await device.goOffline();
  await openTab(page, 'Templates');
  await getButton(page, 'New template').click();
  await getTextbox(page, 'Template name').fill('Chores');
  await getTextbox(page, 'Template name').press('Enter');
  await page.keyboard.type('Sheets every 2 weeks\n');
  await page.keyboard.insertText('- Oven\n- Windows');
  await expectLineTitles(page, ['Sheets', 'Oven', 'Windows']);
  await expectAccessible(page);

  await getButton(page, 'Save').click();
  await expect(getSummaryButton(page, 'Chores')).toBeVisible();
  await device.launch();

  await openTab(page, 'Templates');
  await expect(getButton(page, 'Chores, 3 items · 1 repeats')).toBeVisible();
});

test('a long press drags a line, and the order is saved', async ({ device, page }) => {
  await device.seed({ templates: [TRAVEL] });
  await openTemplateEditor(page, 'Travel');

  await dragOnto(getButton(page, 'Edit Passport'), getButton(page, 'Edit Sunscreen'));

  await expectLineTitles(page, ['Chargers', 'Sunscreen', 'Passport']);
  await getButton(page, 'Save').click();
  await expect(getSummaryButton(page, 'Travel')).toContainText('Chargers, Sunscreen, Passport');
});

test('the handle drags a line', async ({ device, page }) => {
  await device.seed({ templates: [TRAVEL] });
  await openTemplateEditor(page, 'Travel');
  await waitUntilStable(page);

  const touch = await startLongPress(page.getByTestId('drag-handle').last());
  await touch.moveBy(0, -70);
  await touch.release();

  await expectLineTitles(page, ['Passport', 'Sunscreen', 'Chargers']);
});

test('the line sheet moves a line without a gesture', async ({ device, page }) => {
  await device.seed({ templates: [TRAVEL] });
  await openTemplateEditor(page, 'Travel');
  await getButton(page, 'Edit Passport').click();
  await expectAccessible(page);

  await getButton(page, 'Move down').click();
  await getButton(page, 'Done').click();

  await expectLineTitles(page, ['Chargers', 'Passport', 'Sunscreen']);
});

test('a new line scrolls into view', async ({ device, page }) => {
  await device.seed({ templates: [{ name: 'Long', items: buildTitles(35) }] });
  await openTemplateEditor(page, 'Long');

  await getTextbox(page, 'Add a line').fill('Last');
  await getTextbox(page, 'Add a line').press('Enter');

  await expect(getButton(page, 'Edit Last')).toBeInViewport();
});

test('300 lines mount only the rows near the screen', async ({ device, page }) => {
  await device.seed({ templates: [{ name: 'Long', items: buildTitles(300) }] });

  await openTemplateEditor(page, 'Long');
  await waitUntilStable(page);

  await expect(getButton(page, 'Edit Line 1')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Remove / }).count()).toBeLessThan(50);
});
