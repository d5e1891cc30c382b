import {
  getButton,
  getItem,
  getTextbox,
  getVisibleText,
  openList,
  SAMPLE_SEED,
  startLongPress,
  swipeLeft,
  test,
} from '../support';
import { addMembers } from './add-members';

const LONG_TITLE =
  'Ring the letting agent about the damp patch behind the wardrobe in the back bedroom, and ask ' +
  'whether the landlord has agreed to send someone before the inspection at the end of the month';

test.describe('with the sample lists', () => {
  test.beforeEach(({ device }) => device.seed(SAMPLE_SEED));

  test('quick add with an interval', async ({ page, server, capture }) => {
    await addMembers(page, server.url, 'Around the house', 2);
    await openList(page, 'Around the house');
    await getVisibleText(page, 'Synced · 3 members').waitFor();
    await getButton(page, 'Done · 3').click();
    await getTextbox(page, 'Add an item').fill('Feed the fish every 2 days');
    await capture(page, 'list-detail-quick-add', { hasLargeText: true });
  });

  test('suggestions', async ({ page, capture }) => {
    await openList(page, 'Weekly shop');
    await getTextbox(page, 'Add an item').fill('B');
    await capture(page, 'list-detail-suggestions');
    await getTextbox(page, 'Add an item').fill('lemons');
    await capture(page, 'list-detail-duplicate');
  });

  test('over-long title', async ({ page, capture }) => {
    await openList(page, 'Around the house');
    await getTextbox(page, 'Add an item').fill(`${LONG_TITLE}, or else the week after that`);
    await capture(page, 'list-detail-too-long');
  });

  test('offline, with a swiped row and Undo', async ({ device, page, capture }) => {
    await openList(page, 'Weekly shop');
    await device.goOffline();
    await getItem(page, 'Lemons').click();
    await swipeLeft(getItem(page, 'Cherry tomatoes'));
    await capture(page, 'list-detail-swipe', { toastText: 'Ticked' });
  });

  test('a dragged row', async ({ page, capture }) => {
    await openList(page, 'Weekly shop');
    const touch = await startLongPress(getItem(page, 'Sourdough loaf'));
    await touch.moveBy(0, 80);
    await capture(page, 'list-detail-drag');
    await touch.release();
  });

  test('pasted lines', async ({ page, capture }) => {
    await openList(page, 'Around the house');
    await getTextbox(page, 'Add an item').fill('Sweep the porch\nOil the gate\nTest the alarm');
    await capture(page, 'list-detail-pasted', { toastText: 'Added 3 items' });
  });

  test('menu', async ({ page, capture }) => {
    await openList(page, 'Weekly shop');
    await getButton(page, 'List menu').click();
    await capture(page, 'list-detail-menu');
  });

  test('all done', async ({ page, capture }) => {
    await openList(page, 'Plants');
    await capture(page, 'list-detail-all-done');
  });
});

test('empty', async ({ device, page, capture }) => {
  await device.seed({ lists: [{ name: 'Garden', color: 'teal', items: [] }] });
  await openList(page, 'Garden');
  await capture(page, 'list-detail-empty');
});

test('empty, with templates', async ({ device, page, capture }) => {
  const lists = [{ name: 'Garden', color: 'teal', items: [] }];
  await device.seed({ lists, templates: SAMPLE_SEED.templates });
  await openList(page, 'Garden');
  await capture(page, 'list-detail-empty-templates');
});

test('long, emoji and right-to-left text', async ({ device, page, capture }) => {
  const name = 'Everything to sort out before we move to the new flat 🏡';
  const items = [
    { title: LONG_TITLE, note: LONG_TITLE, recurrence: { value: 999, unit: 'weeks' } },
    'לקנות חלב וביצים!',
    '🎂 Order the cake',
    'https://example.com/a/very/long/address/without/any/spaces/in/it/at/all',
  ];
  await device.seed({ lists: [{ name, color: 'pink', items }] });
  await openList(page, name);
  await capture(page, 'list-detail-long-text');
});

test('at the limit', async ({ device, page, capture }) => {
  const items = Array.from({ length: 500 }, (_, index) => `Box ${index + 1}`);
  await device.seed({ lists: [{ name: 'Moving house', color: 'amber', items }] });
  await openList(page, 'Moving house');
  await getTextbox(page, 'Add an item').fill('Bicycle');
  await capture(page, 'list-detail-full');
});
