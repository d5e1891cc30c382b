import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/create-test-device';
import { createListWithReminder } from '../../../test/list-factories';
import { openListScreen, renderApp } from '../../../test/render-app';
import { enterText, pressButton } from '../../../test/screen-actions';

let device;
let listId;

beforeEach(async () => {
  device = await createTestDevice();
  ({ listId } = createListWithReminder(device.store, { itemTitles: ['Milk'] }));
});

const tapNotification = (id) => act(async () => device.notifier.tapNotification(id));

it('opens the list on a cold start', async () => {
  device.notifier.tapNotification(listId);

  await renderApp(device);

  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
});

it('opens Lists on a cold start when the list is gone', async () => {
  device.notifier.tapNotification('deleted-list');

  await renderApp(device);

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

it('returns to Lists from another screen when the list is gone', async () => {
  await renderApp(device);
  await pressButton(/Weekly shop/);

  await tapNotification('deleted-list');

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

it('returns to a list that is already open instead of opening it twice', async () => {
  await openListScreen(device, 'Reminders');

  await tapNotification(listId);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

it('keeps the text of a form that was open', async () => {
  await renderApp(device);
  await pressButton('New list');
  await enterText('List name', 'Garden');

  await tapNotification(listId);
  await pressButton('Back');

  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Garden');
});
