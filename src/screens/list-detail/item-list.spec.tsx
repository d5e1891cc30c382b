import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTitles } from '../../../test/list-factories';
import { renderListDetail, toggleItem } from '../../../test/render-list-detail';
import { pressButton } from '../../../test/screen-actions';
import * as itemCard from './item-card';

const cardSpy = jest.spyOn(itemCard, 'ItemCard');

/** Returns one title for each render, during `action`, of a row that was already displayed. */
async function getRerenderedTitles(action) {
  const getRenderedTitles = () => cardSpy.mock.calls.map(([props]) => props.item.title);
  const displayedTitles = new Set(getRenderedTitles());
  cardSpy.mockClear();
  await action();
  return getRenderedTitles().filter((title) => displayedTitles.has(title));
}

describe('rendering a list of 500 items', () => {
  let device;

  beforeEach(async () => {
    cardSpy.mockClear();
    ({ device } = await renderListDetail({ active: createTitles(500), done: ['Bins every week'] }));
  });

  it('renders only the completed row again', async () => {
    expect(await getRerenderedTitles(() => toggleItem('Item 1'))).toEqual(['Item 1']);
  });

  it('renders no row for a keystroke', async () => {
    const field = screen.getByLabelText('Add an item');

    expect(await getRerenderedTitles(() => fireEvent.changeText(field, 'B'))).toEqual([]);
  });

  it('renders no row for a pull that changed nothing', async () => {
    await act(() => device.sync());

    expect(await getRerenderedTitles(() => act(() => device.sync()))).toEqual([]);
  });

  it('renders no row for the minute check', async () => {
    expect(await getRerenderedTitles(() => act(() => device.store.invalidateAll()))).toEqual([]);
  });
});

it('virtualizes the done items', async () => {
  await renderListDetail({ done: createTitles(300) });

  await pressButton('Done · 300');

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});
