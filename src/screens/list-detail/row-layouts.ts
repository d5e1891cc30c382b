import { size, spacing } from '../../theme/metrics';

const ESTIMATED_ROW_HEIGHT = size.row + spacing.rowGap;

/**
 * Row offsets from measured heights, and from an estimate for rows that were never rendered.
 * Without them the list would have to render every row above one that it scrolls to.
 */
export class RowLayouts {
  private readonly heights = new Map<string, number>();
  /** The offsets of the first rows of `rowIds`, extended on demand. */
  private offsets = [0];
  private rowIds: ArrayLike<string> = [];

  readonly setHeight = (rowId: string, height: number): void => {
    // A hidden screen reports zero.
    if (height > 0 && height !== this.getHeight(rowId)) {
      this.heights.set(rowId, height);
      this.offsets = [0];
    }
  };

  readonly getItemLayout = (rowIds: ArrayLike<string> | null | undefined, index: number) => {
    if (rowIds && rowIds !== this.rowIds) {
      this.rowIds = rowIds;
      this.offsets = [0];
    }
    for (let last = this.offsets.length - 1; last < index; last += 1) {
      this.offsets.push((this.offsets[last] ?? 0) + this.getHeight(this.rowIds[last]));
    }
    return { index, offset: this.offsets[index] ?? 0, length: this.getHeight(this.rowIds[index]) };
  };

  private getHeight(rowId = ''): number {
    return this.heights.get(rowId) ?? ESTIMATED_ROW_HEIGHT;
  }
}
