import type { ItemRow, ListRow, MembershipRow, TemplateRow } from '../db/schema.js';
import type { ChangeStatus } from '../domain/enums.js';
import type { IsoTime } from '../domain/time.js';

/** The rows of one table that a push has loaded, and which of them it has changed. */
export class RowSet<Row extends { id: string }> {
  private readonly rows: Map<string, Row>;
  private readonly changedRows = new Map<string, Row>();

  constructor(loadedRows: Row[]) {
    this.rows = new Map(loadedRows.map((row) => [row.id, row]));
  }

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  save(row: Row): void {
    this.rows.set(row.id, row);
    this.changedRows.set(row.id, row);
  }

  getChangedRows(): Row[] {
    return [...this.changedRows.values()];
  }
}

export interface ListWithMembers extends ListRow {
  memberIds: string[];
}

/** Everything that a batch of changes reads and writes. Applying a change involves no I/O. */
export interface PushState {
  callerId: string;
  /** The stamp of every row that the batch changes. */
  now: IsoTime;
  previousStatuses: Map<string, ChangeStatus>;
  lists: RowSet<ListWithMembers>;
  items: RowSet<ItemRow>;
  templates: RowSet<TemplateRow>;
  /** Loaded only for a batch that creates a list or changes the display name. */
  accessibleListIds: Set<string>;
  /** Loaded only for a batch that changes a template. */
  templateCount: number;
  newMemberships: MembershipRow[];
  newDisplayName: string | null;
}
