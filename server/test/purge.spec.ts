import { SchedulerRegistry } from '@nestjs/schedule';
import { describe, expect, it } from 'vitest';
import { PurgeService } from '../src/purge/purge.service.js';
import { buildDelete, buildItemCreate } from './support/changes.js';
import { dumpTables } from './support/table-dump.js';
import { setUpServer } from './support/test-server.js';
import { createSharedList, createUserWithList } from './support/test-user.js';
import { blockWrites, waitUntilBlocked } from './support/table-lock.js';

const server = await setUpServer();
const { database, sql } = server;
const purgeService = server.app.get(PurgeService);

/** Creates one tombstone of each kind, and returns a text that identifies each. */
async function createTombstones() {
  const { owner, member, listId, code } = await createSharedList(server);
  const itemId = await owner.createItem(listId);
  const templateId = await owner.createTemplate();
  const deletedListId = await owner.createList();
  await owner.push(
    buildDelete('item', itemId),
    buildDelete('template', templateId),
    buildDelete('list', deletedListId),
  );
  await owner.removeMember(listId, member).expect(204);
  return [itemId, templateId, deletedListId, code, `"user_id":"${member.id}","role"`];
}

async function ageTombstones(dayCount: number) {
  const columns = {
    lists: 'deleted_at',
    items: 'deleted_at',
    templates: 'deleted_at',
    memberships: 'removed_at',
    invite_codes: 'revoked_at',
  };
  for (const [table, column] of Object.entries(columns)) {
    await sql`update ${sql(table)} set ${sql(column)} = ${sql(column)} - make_interval(days => ${dayCount})`;
  }
}

async function findStoredTexts(texts: string[]) {
  const dump = Object.values(await dumpTables(database)).join('\n');
  return texts.filter((text) => dump.includes(text));
}

describe('the purge job', () => {
  it('is scheduled', () => {
    expect(server.app.get(SchedulerRegistry).getCronJobs().size).toBe(1);
  });

  it('removes tombstones that are older than 30 days', async () => {
    const tombstones = await createTombstones();
    await ageTombstones(31);

    await purgeService.purgeExpiredRows();

    expect(await findStoredTexts(tombstones)).toEqual([]);
  });

  it('keeps younger tombstones', async () => {
    const tombstones = await createTombstones();
    await ageTombstones(29);

    await purgeService.purgeExpiredRows();

    expect(await findStoredTexts(tombstones)).toEqual(tombstones);
  });

  it('does not let a late retry bring a purged item back', async () => {
    const { owner, listId } = await createUserWithList(server);
    const create = buildItemCreate(listId);
    await owner.push(create, buildDelete('item', create.entityId));
    await ageTombstones(31);
    await purgeService.purgeExpiredRows();

    await owner.push(create);

    expect(await owner.getItemTitles()).toEqual([]);
  });

  it('removes the address of a confirmation that expired over a day ago', async () => {
    const { owner } = await createUserWithList(server);
    await sql`insert into email_confirmations values (${owner.id}, 'old@example.test', 'hash', 0, now() - interval '25 hours')`;

    await purgeService.purgeExpiredRows();

    expect(await findStoredTexts(['old@example.test'])).toEqual([]);
  });

  it('returns at once while another run is in progress', async () => {
    const tableLock = await blockWrites(database, 'items');
    const firstRun = purgeService.purgeExpiredRows();
    await waitUntilBlocked(database, 1);

    await expect(purgeService.purgeExpiredRows()).resolves.toBeUndefined();

    await tableLock.release();
    await firstRun;
  });
});
