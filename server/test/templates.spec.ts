import { describe, expect, it } from 'vitest';
import {
  buildDelete,
  buildMany,
  buildTemplateCreate,
  buildTemplateItems,
  buildUpsert,
} from './support/changes.js';
import { setUpServer } from './support/test-server.js';
import { createSharedList, createUser } from './support/test-user.js';

const server = await setUpServer();

describe('templates', () => {
  it('returns the items with their positions and recurrence', async () => {
    const user = await createUser(server);

    await user.createTemplate({
      items: [
        { id: 'passport', title: 'Passport', recurrence: null },
        { id: 'plants', title: 'Water plants', recurrence: { value: 3, unit: 'days' } },
      ],
    });

    expect((await user.pull()).templates[0]?.items).toEqual([
      {
        id: 'passport',
        title: 'Passport',
        position: 0,
        recurrenceValue: null,
        recurrenceUnit: null,
      },
      {
        id: 'plants',
        title: 'Water plants',
        position: 1,
        recurrenceValue: 3,
        recurrenceUnit: 'days',
      },
    ]);
  });

  it('keeps 300 items in order', async () => {
    const user = await createUser(server);
    const expectedTitles = buildMany(300, (index) => `Line ${index}`);

    await user.createTemplate({ items: buildTemplateItems(expectedTitles) });

    expect((await user.pull()).templates[0]?.items.map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  });

  it("combines one device's rename with another's new items in the next delta", async () => {
    const user = await createUser(server);
    const templateId = await user.createTemplate();
    const cursor = await user.getCursor();

    await user.push(buildUpsert('template', templateId, { name: 'Camping' }));
    await user.push(buildUpsert('template', templateId, { items: buildTemplateItems(['Tent']) }));

    expect((await user.pull(cursor)).templates).toMatchObject([
      { name: 'Camping', items: [{ title: 'Tent' }] },
    ]);
  });

  it('returns the tombstone of a deleted template', async () => {
    const user = await createUser(server);
    const templateId = await user.createTemplate();
    const cursor = await user.getCursor();

    await user.push(buildDelete('template', templateId));

    expect((await user.pull(cursor)).templates).toMatchObject([
      { id: templateId, deletedAt: expect.any(String) },
    ]);
  });

  it("does not send a template to the members of its owner's lists", async () => {
    const { owner, member } = await createSharedList(server);
    const cursor = await member.getCursor();

    await owner.createTemplate();

    expect((await member.pull()).templates).toEqual([]);
    expect((await member.pull(cursor)).templates).toEqual([]);
  });

  it('does not let another user take over a template by creating its id', async () => {
    const { owner, member } = await createSharedList(server);
    const entityId = await owner.createTemplate({ name: 'Travel' });

    const statuses = await member.push({ ...buildTemplateCreate({ name: 'Mine' }), entityId });

    expect(statuses).toEqual(['forbidden']);
    expect((await owner.pull()).templates).toMatchObject([{ name: 'Travel' }]);
  });
});
