import { randomBytes } from 'node:crypto';

/** Sends a JSON request to the server fake or to a real server, without the app's client. */
export async function sendRequest(server, method, path, { body, accessToken } = {}) {
  const headers = {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  const request = new Request(server.url + path, { method, headers, body: JSON.stringify(body) });
  const response = await server.fetch(request);
  const text = await response.text();
  return { status: response.status, body: text === '' ? undefined : JSON.parse(text) };
}

export function createId() {
  return randomBytes(16).toString('base64url').slice(0, 21);
}

export function buildChange(entity, entityId, payload, op = 'upsert') {
  return { id: createId(), entity, entityId, op, payload, createdAt: new Date().toISOString() };
}

export function buildItemCreate(listId, fields = {}) {
  const defaults = { title: 'Milk', note: '', position: 1, recurrence: null, doneAt: null };
  return buildChange('item', createId(), { listId, ...defaults, ...fields });
}

/** An account that calls the API directly. */
export class ApiUser {
  constructor(
    readonly server,
    readonly tokens,
  ) {}

  static async create(server) {
    return new ApiUser(server, (await sendRequest(server, 'POST', '/auth/anonymous')).body);
  }

  send(method, path, body?) {
    return sendRequest(this.server, method, path, { body, accessToken: this.tokens.accessToken });
  }

  /** Returns the status of each change. */
  async push(...changes) {
    const { body } = await this.send('POST', '/sync/push', { changes });
    return body.results.map((result) => result.status);
  }

  async pull(since?) {
    return (await this.send('GET', since ? `/sync/pull?since=${since}` : '/sync/pull')).body;
  }

  async createList(name = 'Weekly shop') {
    const payload = { name, color: null, createdAt: new Date().toISOString() };
    const change = buildChange('list', createId(), payload);
    await this.push(change);
    return change.entityId;
  }

  async createItem(listId, fields?) {
    const change = buildItemCreate(listId, fields);
    await this.push(change);
    return change.entityId;
  }

  async createInviteCode(listId) {
    return (await this.send('POST', `/lists/${listId}/invite`)).body.code;
  }

  join(code) {
    return this.send('POST', '/join', { code });
  }
}
