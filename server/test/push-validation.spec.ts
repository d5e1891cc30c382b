import { nanoid } from 'nanoid';
import { describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES } from '../src/domain/limits.js';
import {
  buildDelete,
  buildItemCreate,
  buildListCreate,
  buildMany,
  buildTemplateCreate,
  buildTemplateItems,
  buildUpsert,
} from './support/changes.js';
import { setUpServer } from './support/test-server.js';
import { createUser, createUserWithList } from './support/test-user.js';

const server = await setUpServer();

describe('an invalid change', () => {
  it.each([
    ['a blank title', { title: ' \n' }],
    ['a title of 201 code points', { title: '🥛'.repeat(201) }],
    ['a note of 1,001 code points', { note: 'a'.repeat(1001) }],
    ['a NUL character', { title: 'a\0b' }],
    ['a lone surrogate', { note: 'a\ud83db' }],
    ['a missing field', { note: undefined }],
    ['a position that is not a number', { position: '1' }],
    ['an interval of 0', { recurrence: { value: 0, unit: 'days' } }],
    ['an interval of 1,000', { recurrence: { value: 1000, unit: 'days' } }],
    ['a fractional interval', { recurrence: { value: 1.5, unit: 'days' } }],
    ['an unknown unit', { recurrence: { value: 1, unit: 'months' } }],
    ['a doneAt in year 0', { doneAt: '0000-01-01T00:00:00.000Z' }],
    ['a doneAt in year 9999', { doneAt: '9999-12-31T00:00:00.000Z' }],
    ['a doneAt on a date that does not exist', { doneAt: '2026-02-30T00:00:00.000Z' }],
    ['a listId with a NUL character', { listId: '\0' }],
  ])('with %s gets conflict, and the rest of the batch applies', async (_description, fields) => {
    const { owner, listId } = await createUserWithList(server);

    const statuses = await owner.push(buildItemCreate(listId, fields), buildItemCreate(listId));

    expect(statuses).toEqual(['conflict', 'ok']);
  });

  it.each([
    ['a null payload', buildUpsert('list', nanoid(), null)],
    ['an entityId with a NUL character', { ...buildListCreate(), entityId: '\0' }],
    ['a createdAt that is not a time', { ...buildListCreate(), createdAt: 'now' }],
    ['an unknown color', buildListCreate({ color: 'beige' })],
    ['a list name of 61 code points', buildListCreate({ name: 'a'.repeat(61) })],
    [
      'a display name of 31 code points',
      buildUpsert('user', 'me', { displayName: 'a'.repeat(31) }),
    ],
    ["another user's id", buildUpsert('user', nanoid(), { displayName: 'Sam' })],
    ['a delete of the user', buildDelete('user', 'me')],
    [
      '301 template items',
      buildTemplateCreate({ items: buildTemplateItems(Array(301).fill('Socks')) }),
    ],
    [
      'a repeated template item id',
      buildTemplateCreate({ items: Array(2).fill(buildTemplateItems(['Socks'])[0]) }),
    ],
  ])('with %s gets conflict', async (_description, change) => {
    const user = await createUser(server);

    expect(await user.push(change)).toEqual(['conflict']);
  });

  it.each([
    ['a position that overflows a double', '1e999'],
    ['a deeply nested value', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('with %s gets conflict', async (_description, positionJson) => {
    const { owner, listId } = await createUserWithList(server);
    const body = JSON.stringify({ changes: [buildItemCreate(listId)] }).replace(
      '"position":1',
      `"position":${positionJson}`,
    );

    const response = await owner.request('post', '/sync/push').type('json').send(body);

    expect(response.body.results).toMatchObject([{ status: 'conflict' }]);
  });
});

describe('values at their limits', () => {
  it('counts a title in code points', async () => {
    const { owner, listId } = await createUserWithList(server);

    expect(await owner.push(buildItemCreate(listId, { title: '🥛'.repeat(200) }))).toEqual(['ok']);
  });

  it('accepts 100 changes with the longest title and note', async () => {
    const { owner, listId } = await createUserWithList(server);
    const fields = { title: '🥛'.repeat(200), note: '🥛'.repeat(1000) };

    const statuses = await owner.push(...buildMany(100, () => buildItemCreate(listId, fields)));

    expect(statuses).toEqual(Array(100).fill('ok'));
  });

  it('normalizes a time with an offset to UTC', async () => {
    const { owner, listId } = await createUserWithList(server);

    const itemId = await owner.createItem(listId, { doneAt: '2026-03-10T10:00:00+02:00' });

    expect(await owner.getItem(itemId)).toMatchObject({ doneAt: '2026-03-10T08:00:00.000Z' });
  });
});

describe('a malformed request', () => {
  it.each([
    ['no changes', []],
    ['101 changes', buildMany(101, () => buildListCreate())],
    ['a change without an id', [{ ...buildListCreate(), id: undefined }]],
    ['a change without a payload', [{ ...buildListCreate(), payload: undefined }]],
    ['an unknown entity', [{ ...buildListCreate(), entity: 'reminder' }]],
  ])('with %s gets 400', async (_description, changes) => {
    const user = await createUser(server);

    const response = await user.request('post', '/sync/push', { changes });

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });

  it('with truncated JSON gets 400', async () => {
    const user = await createUser(server);

    const response = await user.request('post', '/sync/push').type('json').send('{"changes":[');

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });

  it('with a body over 8 MB gets 413', async () => {
    const user = await createUser(server);

    const response = await user.request('post', '/sync/push', {
      changes: 'a'.repeat(MAX_BODY_BYTES),
    });

    expect(response.body).toMatchObject({ statusCode: 413, errorCode: 'payload_too_large' });
  });
});

describe('caps on live records', () => {
  it.each([
    ['list', 200, () => buildListCreate()],
    ['template', 200, () => buildTemplateCreate()],
    ['item', 10_000, (listId: string) => buildItemCreate(listId)],
  ] as const)(
    'admits another %s after %i only when one is deleted',
    async (entity, cap, buildCreate) => {
      const user = await createUser(server);
      const listId = entity === 'item' ? await user.createList() : '';
      const creates = buildMany(cap, () => buildCreate(listId));
      for (let index = 0; index < cap; index += 100)
        await user.push(...creates.slice(index, index + 100));

      const statuses = await user.push(
        buildCreate(listId),
        buildDelete(entity, creates[0]!.entityId),
        buildCreate(listId),
        buildCreate(listId),
      );

      expect(statuses).toEqual(['conflict', 'ok', 'ok', 'conflict']);
    },
  );
});
