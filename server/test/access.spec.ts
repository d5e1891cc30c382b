import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import type { Change } from '../src/sync/push.schemas.js';
import {
  buildDelete,
  buildItemCreate,
  buildListCreate,
  buildTemplateCreate,
  buildUpsert,
} from './support/changes.js';
import { createAddress } from './support/mail-inbox.js';
import { setUpMailInbox, setUpServer } from './support/test-server.js';
import { createSharedList, createUser, TestUser } from './support/test-user.js';

const inbox = await setUpMailInbox();
const server = await setUpServer({ SMTP_URL: inbox.url });

const CALLERS = ['owner', 'member', 'removedMember', 'outsider', 'noToken'] as const;

async function createScenario() {
  const { owner, member, listId, code: firstCode } = await createSharedList(server);
  const otherMember = await createUser(server);
  const removedMember = await createUser(server);
  await otherMember.join(firstCode).expect(200);
  await removedMember.join(firstCode).expect(200);
  const itemId = await removedMember.createItem(listId);
  await owner.removeMember(listId, removedMember).expect(204);
  return {
    owner,
    member,
    otherMember,
    removedMember,
    outsider: await createUser(server),
    noToken: new TestUser(server, '', ''),
    listId,
    itemId,
    templateId: await owner.createTemplate(),
    code: await owner.createInviteCode(listId),
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function getOwnerView({ owner }: Scenario) {
  return { ...(await owner.pull()), serverTime: null };
}

// The expected results are in the order of CALLERS.
const ROUTES: [string, number[], ((scenario: Scenario, caller: TestUser) => object)?][] = [
  ['get /health', [200, 200, 200, 200, 200]],
  ['post /auth/anonymous', [201, 201, 201, 201, 201]],
  ['post /auth/refresh', [200, 200, 200, 200, 401], (_, { refreshToken }) => ({ refreshToken })],
  ['post /auth/link/start', [204, 204, 204, 204, 401], () => ({ email: createAddress() })],
  ['post /auth/link/confirm', [400, 400, 400, 400, 401], () => ({ confirmationCode: 'AAAAAAAA' })],
  ['delete /account', [204, 204, 204, 204, 401]],
  ['post /sync/push', [200, 200, 200, 200, 401], () => ({ changes: [buildListCreate()] })],
  ['get /sync/pull', [200, 200, 200, 200, 401]],
  ['post /join', [409, 409, 200, 200, 401], ({ code }) => ({ code })],
  ['post /lists/{id}/invite', [201, 403, 403, 403, 401]],
  ['post /lists/{id}/leave', [403, 204, 204, 204, 401]],
  ['delete /lists/{id}/members/{userId}', [204, 403, 403, 403, 401]],
];

const EVERYONE = ['ok', 'ok', 'ok', 'ok', 'unauthorized'];
const MEMBERS = ['ok', 'ok', 'forbidden', 'forbidden', 'unauthorized'];
const OWNER = ['ok', 'forbidden', 'forbidden', 'forbidden', 'unauthorized'];

const OPERATIONS: [string, string[], (scenario: Scenario) => Change][] = [
  ['create a list', EVERYONE, () => buildListCreate()],
  [
    "create a list with the list's id",
    MEMBERS,
    ({ listId }) => ({ ...buildListCreate(), entityId: listId }),
  ],
  ['update the list', MEMBERS, ({ listId }) => buildUpsert('list', listId, { name: 'Garden' })],
  ['delete the list', OWNER, ({ listId }) => buildDelete('list', listId)],
  ['create an item', MEMBERS, ({ listId }) => buildItemCreate(listId)],
  [
    "create an item with the item's id",
    MEMBERS,
    ({ listId, itemId }) => ({ ...buildItemCreate(listId), entityId: itemId }),
  ],
  ['update the item', MEMBERS, ({ itemId }) => buildUpsert('item', itemId, { title: 'Eggs' })],
  ['delete the item', MEMBERS, ({ itemId }) => buildDelete('item', itemId)],
  ['create a template', EVERYONE, () => buildTemplateCreate()],
  [
    'rename the template',
    OWNER,
    ({ templateId }) => buildUpsert('template', templateId, { name: 'Camping' }),
  ],
  [
    "replace the template's items",
    OWNER,
    ({ templateId }) => buildUpsert('template', templateId, { items: [] }),
  ],
  ['delete the template', OWNER, ({ templateId }) => buildDelete('template', templateId)],
  ['set their display name', EVERYONE, () => buildUpsert('user', 'me', { displayName: 'Sam' })],
];

it('has a row for every route of the API', () => {
  const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );

  expect(ROUTES.map(([route]) => route).sort()).toEqual(documentedRoutes.sort());
});

describe.each(CALLERS)('as %s', (callerName) => {
  const callerIndex = CALLERS.indexOf(callerName);

  for (const [route, expectedStatuses, buildBody] of ROUTES) {
    it(`${route} answers ${expectedStatuses[callerIndex]}`, async () => {
      const scenario = await createScenario();
      const caller = scenario[callerName];
      const [method, pattern] = route.split(' ') as ['get' | 'post' | 'delete', string];
      const path = pattern
        .replace('{id}', scenario.listId)
        .replace('{userId}', scenario.otherMember.id);
      const viewBefore = await getOwnerView(scenario);

      const response = await caller.request(method, path, buildBody?.(scenario, caller));

      expect(response.status).toBe(expectedStatuses[callerIndex]);
      if (!response.ok) expect(await getOwnerView(scenario)).toEqual(viewBefore);
    });
  }

  for (const [description, expectedResults, buildChange] of OPERATIONS) {
    it(`a change to ${description} is ${expectedResults[callerIndex]}`, async () => {
      const scenario = await createScenario();
      const viewBefore = await getOwnerView(scenario);

      const { body } = await scenario[callerName].request('post', '/sync/push', {
        changes: [buildChange(scenario)],
      });

      const result = body.errorCode ?? body.results[0].status;
      expect(result).toBe(expectedResults[callerIndex]);
      if (result !== 'ok') expect(await getOwnerView(scenario)).toEqual(viewBefore);
    });
  }
});

it.each(['removedMember', 'outsider'] as const)(
  'serves no record of the list to the %s',
  async (callerName) => {
    const startTime = await (await createUser(server)).getCursor();
    const scenario = await createScenario();

    const responses = [
      await scenario[callerName].pull(),
      await scenario[callerName].pull(startTime),
    ];

    expect(JSON.stringify(responses)).not.toContain(scenario.listId);
  },
);
