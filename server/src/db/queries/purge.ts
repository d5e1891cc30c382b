import { lt } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { IsoTime } from '../../domain/time.js';
import { builder, defineQuery, type Placeholders } from '../define-query.js';
import {
  emailConfirmations,
  inviteCodes,
  items,
  lists,
  memberships,
  rateLimitWindows,
  templates,
} from '../schema.js';

function definePurge(timeColumn: PgColumn) {
  return defineQuery(({ before }: Placeholders<{ before: IsoTime }>) =>
    builder.delete(timeColumn.table).where(lt(timeColumn, before)),
  );
}

export const tombstonePurges = [
  lists.deletedAt,
  items.deletedAt,
  memberships.removedAt,
  templates.deletedAt,
  inviteCodes.revokedAt,
].map(definePurge);

export const expiryPurges = [emailConfirmations.expiresAt, rateLimitWindows.expiresAt].map(
  definePurge,
);
