import * as fc from 'fast-check';

import { getInsertionPositions } from './positions';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

const toRecords = (positions) =>
  positions.map((position, index) => ({ id: `id-${String(index).padStart(3, '0')}`, position }));

const getIds = (records) => records.map((record) => record.id);

/** Returns the records after the move, in the order of the list's query. */
function applyMove(records, fromIndex, toIndex) {
  const others = records.toSpliced(fromIndex, 1);
  const updates = getInsertionPositions(others, records[fromIndex].id, toIndex);
  return records
    .map((record) => updates.find((update) => update.id === record.id) ?? record)
    .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
}

describe('getInsertionPositions', () => {
  it.each([
    [0, 0],
    [1, 1.5],
    [2, 3],
  ])('writes one position for index %d', (index, position) => {
    expect(getInsertionPositions(toRecords([1, 2]), 'moved', index)).toEqual([
      { id: 'moved', position },
    ]);
  });

  it('renumbers only the records that leave no gap', () => {
    expect(getInsertionPositions(toRecords([1, 1, 4, 5]), 'moved', 1)).toEqual([
      { id: 'moved', position: 2 },
      { id: 'id-001', position: 3 },
    ]);
  });

  it('gives the requested order after any moves, also from equal positions', () => {
    const positions = fc.array(fc.constantFrom(-3, 1, 1 + 1e-12, 2, 1e6), { minLength: 1 });
    const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(positions, moves, (initialPositions, indexPairs) => {
        let records = toRecords(initialPositions.toSorted((a, b) => a - b));
        const expectedIds = getIds(records);

        for (const indexPair of indexPairs) {
          const [fromIndex, toIndex] = indexPair.map((index) => index % records.length);
          records = applyMove(records, fromIndex, toIndex);
          expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
        }

        expect(getIds(records)).toEqual(expectedIds);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the order when the same gap is halved 2,000 times', () => {
    let records = toRecords([1, 2, 3, 4, 5]);

    for (let moveCount = 0; moveCount < 2000; moveCount += 1) {
      const [first, second, third, ...rest] = getIds(records);
      records = applyMove(records, 2, 1);

      expect(getIds(records)).toEqual([first, third, second, ...rest]);
    }
  });
});
