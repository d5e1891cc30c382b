import { sql } from 'drizzle-orm';
import { builder, defineQuery, type Placeholders } from '../define-query.js';

export const notifyChannel = defineQuery(
  ({ channel, payloads }: Placeholders<{ channel: string; payloads: string[] }>) =>
    builder
      .select({ result: sql`pg_notify(${channel}, payload)`.as('result') })
      .from(sql`unnest(${payloads}::text[]) as payload`),
);
