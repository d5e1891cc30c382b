import { setTimeout } from 'node:timers/promises';
import supertest from 'supertest';
import { pullResponseSchema } from '../../src/sync/pull.schemas.js';
import { type Change, pushResponseSchema } from '../../src/sync/push.schemas.js';
import { buildItemCreate, buildListCreate, buildTemplateCreate } from './changes.js';

interface Server {
  url: string;
}

/** An account with the requests that a device makes. Helpers throw on an unexpected status. */
export class TestUser {
  constructor(
    readonly server: Server,
    readonly id: string,
    readonly accessToken: string,
    readonly refreshToken = '',
  ) {}

  request(method: 'get' | 'post' | 'delete', path: string, body?: object) {
    const request = supertest(this.server.url)[method](path);
    return (this.accessToken ? request.auth(this.accessToken, { type: 'bearer' }) : request).send(
      body,
    );
  }

  /** The same account, talking to another instance. */
  connectTo(server: Server) {
    return new TestUser(server, this.id, this.accessToken, this.refreshToken);
  }

  async push(...changes: Change[]) {
    const response = await this.request('post', '/sync/push', { changes }).expect(200);
    return pushResponseSchema.parse(response.body).results.map(({ status }) => status);
  }

  async pull(since?: string) {
    const response = await this.request('get', '/sync/pull').query({ since }).expect(200);
    return pullResponseSchema.strict().parse(response.body);
  }

  /** Returns a cursor that is later than every stamp so far. Stamps have millisecond resolution. */
  async getCursor() {
    await setTimeout(2);
    return (await this.pull()).serverTime;
  }

  async getItem(itemId: string) {
    return (await this.pull()).items.find(({ id }) => id === itemId);
  }

  async getItemTitles(since?: string) {
    return (await this.pull(since)).items.map(({ title }) => title).sort();
  }

  createList(fields = {}) {
    return this.createRecord(buildListCreate(fields));
  }

  createItem(listId: string, fields = {}) {
    return this.createRecord(buildItemCreate(listId, fields));
  }

  createTemplate(fields = {}) {
    return this.createRecord(buildTemplateCreate(fields));
  }

  async createInviteCode(listId: string): Promise<string> {
    return (await this.request('post', `/lists/${listId}/invite`).expect(201)).body.code;
  }

  join(code: string) {
    return this.request('post', '/join', { code });
  }

  removeMember(listId: string, member: TestUser) {
    return this.request('delete', `/lists/${listId}/members/${member.id}`);
  }

  private async createRecord(change: Change) {
    const [status] = await this.push(change);
    if (status !== 'ok') throw new Error(`Creating the ${change.entity} returned status=${status}`);
    return change.entityId;
  }
}

export async function createUser(server: Server) {
  const { body } = await supertest(server.url).post('/auth/anonymous').expect(201);
  return new TestUser(server, body.userId, body.accessToken, body.refreshToken);
}

export async function createUserWithList(server: Server) {
  const owner = await createUser(server);
  return { owner, listId: await owner.createList() };
}

export async function createSharedList(server: Server) {
  const { owner, listId } = await createUserWithList(server);
  const member = await createUser(server);
  const code = await owner.createInviteCode(listId);
  await member.join(code).expect(200);
  return { owner, member, listId, code };
}
