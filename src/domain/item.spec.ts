import itemChangeCases from '../../server/test/fixtures/item-change-cases.json';
import { applyItemUpdate } from './item';

const parseTime = (isoTime) => (isoTime === null ? null : Date.parse(isoTime));

function parseState({ recurrence, doneAt, reactivateAt }) {
  return { recurrence, doneAt: parseTime(doneAt), reactivateAt: parseTime(reactivateAt) };
}

describe('applyItemUpdate, on the cases that the server also runs', () => {
  it.each(itemChangeCases)('$name', ({ item, change, expected }) => {
    const updated = applyItemUpdate(parseState(item), change.payload, Date.parse(change.createdAt));

    expect(updated).toMatchObject(parseState(expected));
  });
});
