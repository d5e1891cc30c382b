import { createSharedList } from '../../test/create-shared-list';
import { createStoreWithList, getActiveTitles } from '../../test/list-factories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { getItem, getItemCount } from './item-queries';
import { completeItem, reopenItem, updateItem } from './items';

describe('a recurring item', () => {
  it('is active at 02:00 when it recurs every 3 hours and was completed at 23:00', async () => {
    const { store, clock, listId, activeIds } = await createStoreWithList({
      active: ['Feed every 3 hours'],
    });
    clock.set('2027-01-11T23:00:00.000Z');
    completeItem(store, activeIds[0]);

    clock.set('2027-01-12T01:59:59.999Z');
    expect(getActiveTitles(store, listId)).toEqual([]);
    clock.set('2027-01-12T02:00:00.000Z');
    expect(getActiveTitles(store, listId)).toEqual(['Feed']);
  });

  it('is one item, back in a week, when it is completed after three weeks', async () => {
    const { store, clock, listId, doneIds } = await createStoreWithList({
      done: ['Bins every week'],
    });
    clock.advance(21 * DAY_MS);

    completeItem(store, doneIds[0]);

    expect(getItemCount(store, listId)).toBe(1);
    expect(getItem(store, doneIds[0]).reactivateAt).toBe(clock.getTime() + 7 * DAY_MS);
  });

  it('returns once, after 30 days, when two members complete it', async () => {
    const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Filter'] });
    const syncBoth = async () => {
      for (const device of [owner, member, owner]) {
        await device.sync();
      }
    };
    const getTitlesOfBoth = () =>
      [owner, member].map(({ store }) => getActiveTitles(store, listId));
    updateItem(owner.store, itemIds[0], { recurrence: { value: 30, unit: 'days' } });
    await syncBoth();

    completeItem(owner.store, itemIds[0]);
    owner.clock.advance(MINUTE_MS);
    completeItem(member.store, itemIds[0]);
    await syncBoth();

    owner.clock.advance(30 * DAY_MS - 1);
    expect(getTitlesOfBoth()).toEqual([[], []]);
    owner.clock.advance(1);
    await syncBoth();
    expect(getTitlesOfBoth()).toEqual([['Filter'], ['Filter']]);
  });

  it('has no reactivation time after it is reopened', async () => {
    const { store, doneIds } = await createStoreWithList({ done: ['Bins every week'] });

    reopenItem(store, doneIds[0]);

    expect(getItem(store, doneIds[0])).toMatchObject({ doneAt: null, reactivateAt: null });
  });

  it('stays done when its recurrence is turned off', async () => {
    const { store, clock, listId, doneIds } = await createStoreWithList({
      done: ['Feed every hour'],
    });

    updateItem(store, doneIds[0], { recurrence: null });
    clock.advance(2 * HOUR_MS);

    expect(getActiveTitles(store, listId)).toEqual([]);
  });
});
