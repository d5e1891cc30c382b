import { act, screen, within } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { createTestDevice } from '../../../test/create-test-device';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screen-actions';
import { addItems, completeItem } from '../../db/items';
import { createList } from '../../db/lists';

async function createDeviceWithList(titles, recurrence = null) {
  const device = await createTestDevice();
  const listId = createList(device.store, { name: 'Weekly shop', color: 'green' });
  const newItems = titles.map((title) => ({ title, recurrence }));
  return { device, listId, itemIds: addItems(device.store, listId, newItems) };
}

function getCard() {
  return within(screen.getByRole('button', { name: /Weekly shop/ }));
}

describe('without lists', () => {
  it.each([
    ['New list', 'List name'],
    ['Join with code', 'Invite code'],
    ['Sign in with e-mail', 'E-mail'],
  ])('leads from "%s" to the field "%s"', async (buttonName, fieldName) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen.getByLabelText(fieldName)).toBeOnTheScreen();
  });
});

describe('the list cards', () => {
  it('are in creation order', async () => {
    const device = await createTestDevice();
    createList(device.store, { name: 'Trip B', color: null });
    device.clock.advance(1000);
    createList(device.store, { name: 'Trip A', color: null });

    await renderApp(device);

    const names = screen.getAllByText(/^Trip/).map((title) => title.props.children);
    expect(names).toEqual(['Trip B', 'Trip A']);
  });

  it.each([
    [[], 'No items yet'],
    [['Milk'], '1 open item'],
    [['Milk', 'Eggs'], '2 open items'],
  ])('describe the items %j as "%s"', async (titles, expectedText) => {
    const { device } = await createDeviceWithList(titles);

    await renderApp(device);

    expect(getCard().getByText(expectedText)).toBeOnTheScreen();
  });

  it('follow a change of the items', async () => {
    const { device, itemIds } = await createDeviceWithList(['Milk']);
    await renderApp(device);

    await act(async () => completeItem(device.store, itemIds[0]));

    expect(getCard().getByText('All done')).toBeOnTheScreen();
  });

  it('tell when the next item of a finished list returns', async () => {
    const { device, itemIds } = await createDeviceWithList(['Milk'], { value: 3, unit: 'hours' });
    completeItem(device.store, itemIds[0]);

    await renderApp(device);

    expect(getCard().getByText('Next back in 3 h')).toBeOnTheScreen();
  });

  it('show the member count of a shared list', async () => {
    const { member } = await createSharedList();

    await renderApp(member);

    expect(getCard().getByText('Shared · 2')).toBeOnTheScreen();
  });

  it('show no badge for a private list', async () => {
    const { device } = await createDeviceWithList(['Milk']);

    await renderApp(device);

    expect(getCard().queryByText(/Shared/)).toBeNull();
  });
});
