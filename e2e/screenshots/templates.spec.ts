import {
  getButton,
  getTextbox,
  openList,
  openTab,
  SAMPLE_SEED,
  selectListMenuAction,
  test,
} from '../support';
import { buildTitles, getSummaryButton, openTemplateSheet } from '../support/template-flows';

const MORE_TEMPLATES = [
  { name: 'Camping', items: ['Tent', 'Sleeping bags', 'Stove', 'Head torch', 'Matches'] },
  { name: 'Gym bag', items: ['Towel', 'Trainers', 'Padlock'] },
  { name: '🎂 Birthday party', items: ['Cake', 'Candles', 'Balloons', 'Party bags'] },
  { name: 'קניות לשבת', items: ['חלה', 'יין', 'נרות'] },
  { name: 'Before we leave the house for more than a week in the winter', items: ['Heating low'] },
  { name: 'Sunday roast', items: ['Chicken', 'Potatoes', 'Carrots', 'Thyme', 'Gravy'] },
];
const MANY_SEED = { ...SAMPLE_SEED, templates: [...SAMPLE_SEED.templates, ...MORE_TEMPLATES] };

function withList(name, items) {
  return { ...SAMPLE_SEED, lists: [{ name, color: 'teal', items }] };
}

test.describe('tab', () => {
  test('empty', async ({ page, capture }) => {
    await openTab(page, 'Templates');
    await capture(page, 'templates-empty', { hasLargeText: true });
  });

  test('filled, with its sheets', async ({ device, page, capture }) => {
    await device.seed(SAMPLE_SEED);
    await openTab(page, 'Templates');
    await capture(page, 'templates', { hasLargeText: true });
    await getSummaryButton(page, 'Travel').click();
    await capture(page, 'templates-actions', { hasLargeText: true });
    await getButton(page, 'Import into…').click();
    await capture(page, 'templates-list-picker');
  });

  test('list picker without lists', async ({ device, page, capture }) => {
    await device.seed({ templates: SAMPLE_SEED.templates });
    await openTemplateSheet(page, 'Travel');
    await getButton(page, 'Import into…').click();
    await capture(page, 'templates-list-picker-empty');
  });

  test('list picker refusing a full list', async ({ device, page, capture }) => {
    await device.seed(withList('Stocktake', buildTitles(500)));
    await openTemplateSheet(page, 'Travel');
    await getButton(page, 'Import into…').click();
    await getSummaryButton(page.getByRole('dialog'), 'Stocktake').click();
    await capture(page, 'templates-list-picker-limit');
  });

  test('search', async ({ device, page, capture }) => {
    await device.seed(MANY_SEED);
    await openTab(page, 'Templates');
    await capture(page, 'templates-many');
    await page.getByRole('searchbox').fill('to');
    await capture(page, 'templates-search');
    await page.getByRole('searchbox').fill('snorkel');
    await capture(page, 'templates-search-empty');
  });

  for (const action of ['Duplicate', 'Delete']) {
    test(`toast after ${action}`, async ({ device, page, capture }) => {
      await device.seed(SAMPLE_SEED);
      await openTemplateSheet(page, 'Travel');
      await getButton(page, action).click();
      await capture(page, `templates-${action.toLowerCase()}-toast`, { toastText: 'Travel' });
    });
  }

  test('at the limit', async ({ device, page, capture }) => {
    await device.seed({ templates: buildTitles(200).map((name) => ({ name, items: ['Milk'] })) });
    await openTab(page, 'Templates');
    await getButton(page, 'New template').click();
    await capture(page, 'templates-limit', { toastText: 'You can have' });
  });
});

test.describe('save as template', () => {
  test('name, error, discard dialog and conflict', async ({ device, page, capture }) => {
    await device.seed(SAMPLE_SEED);
    await openList(page, 'Lisbon packing');
    await selectListMenuAction(page, 'Save as template');
    await capture(page, 'template-save', { hasLargeText: true });
    await getTextbox(page, 'Template name').fill('');
    await capture(page, 'template-save-error');
    await getTextbox(page, 'Template name').fill('Travel');
    await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
    await capture(page, 'template-save-discard');
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Save').click();
    await capture(page, 'template-save-conflict', { hasLargeText: true });
  });

  test('toast after replacing', async ({ device, page, capture }) => {
    await device.seed(withList('Travel', ['Passport', 'Tickets']));
    await openList(page, 'Travel');

    await selectListMenuAction(page, 'Save as template');
    await getButton(page, 'Save').click();
    await getButton(page, 'Replace').click();
    await capture(page, 'template-save-toast', { toastText: 'Replaced' });
  });

  test('over the limit', async ({ device, page, capture }) => {
    await device.seed(withList('Stocktake', buildTitles(342)));
    await openList(page, 'Stocktake');
    await selectListMenuAction(page, 'Save as template');
    await capture(page, 'template-save-limit');
  });
});

test.describe('import', () => {
  test('sheet and preview', async ({ device, page, capture }) => {
    const items = ['Wash the windows', { title: 'Dust the shelves', doneHoursAgo: 2 }];
    await device.seed(withList('Spring clean', items));
    await openList(page, 'Spring clean');
    await selectListMenuAction(page, 'Import template');
    await capture(page, 'template-import', { hasLargeText: true });
    await getButton(page, 'Choose items from Deep clean').click();
    await capture(page, 'template-import-preview', { hasLargeText: true });
  });

  test('without templates', async ({ device, page, capture }) => {
    await device.seed({ lists: SAMPLE_SEED.lists });
    await openList(page, 'Weekly shop');
    await selectListMenuAction(page, 'Import template');
    await capture(page, 'template-import-empty');
  });

  test('with many templates', async ({ device, page, capture }) => {
    await device.seed(MANY_SEED);
    await openList(page, 'Weekly shop');
    await selectListMenuAction(page, 'Import template');
    await capture(page, 'template-import-many');
  });

  test('over the limit', async ({ device, page, capture }) => {
    await device.seed(withList('Stocktake', buildTitles(490)));
    await openList(page, 'Stocktake');
    await selectListMenuAction(page, 'Import template');
    await getSummaryButton(page, 'Import Travel').click();
    await capture(page, 'template-import-limit');
    await getButton(page, 'Choose items from Travel').click();
    await capture(page, 'template-import-preview-limit');
  });

  test('toast', async ({ device, page, capture }) => {
    await device.seed(withList('Porto', ['Train tickets']));
    await openList(page, 'Porto');

    await selectListMenuAction(page, 'Import template');
    await getSummaryButton(page, 'Import Travel').click();
    await capture(page, 'template-import-toast', { toastText: 'Added' });
  });

  test('suggestions in an empty list', async ({ device, page, capture }) => {
    await device.seed({ ...MANY_SEED, lists: [{ name: 'Porto', color: 'teal', items: [] }] });
    await openList(page, 'Porto');
    await capture(page, 'template-suggestions');
  });

  test('choice in New list', async ({ device, page, capture }) => {
    await device.seed(MANY_SEED);
    await getButton(page, 'New list').click();
    await page.getByRole('radio', { name: /^Basics/ }).click();
    await capture(page, 'template-choice');
    await getButton(page, 'All 9 templates').click();
    await capture(page, 'template-choice-picker');
  });
});
