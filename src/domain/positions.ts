/** Far above the rounding error of a double for any position that a list reaches. */
const MIN_POSITION_GAP = 1e-6;

export interface Positioned {
  id: string;
  position: number;
}

/**
 * Returns the positions to write so that `id` comes at `index` among `others`, which are in
 * order. That is one midpoint, unless the gap is exhausted: then the following records are
 * renumbered too, as few as possible.
 */
export function getInsertionPositions(
  others: Positioned[],
  id: string,
  index: number,
): Positioned[] {
  const lowerBound = others[index - 1]?.position;
  if (lowerBound === undefined) {
    return [{ id, position: (others[0]?.position ?? 2) - 1 }];
  }
  const ids = [id];
  let step = 1;
  for (const following of others.slice(index)) {
    const gap = (following.position - lowerBound) / (ids.length + 1);
    if (gap >= MIN_POSITION_GAP) {
      step = gap;
      break;
    }
    ids.push(following.id);
  }
  return ids.map((id, offset) => ({ id, position: lowerBound + step * (offset + 1) }));
}
