import { randomBytes } from 'node:crypto';

import type { FakeClock } from './fake-clock';

export class FakeApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly errorCode: string,
    readonly details = {},
  ) {
    super(errorCode);
  }
}

/** The records of the in-memory server, with ISO times. */
export class FakeServerState {
  users = new Map();
  lists = new Map();
  memberships = new Map();
  items = new Map();
  templates = new Map();
  inviteCodes = new Map();
  /** The status of each answered change, by change id. */
  changeStatuses = new Map();
  accessTokens = new Map();
  refreshTokens = new Map();
  /** The pending e-mail confirmation, by user id. */
  confirmations = new Map();
  sentMails: { to: string; confirmationCode: string }[] = [];
  /** The lists that the current request has changed. */
  changedListIds = new Set<string>();
  private lastStampMs = 0;

  constructor(readonly clock: FakeClock) {}

  /** Returns the clock's time, moved forward as needed so that no two stamps are equal. */
  createStamp() {
    this.lastStampMs = Math.max(this.clock.getTime(), this.lastStampMs + 1);
    return new Date(this.lastStampMs).toISOString();
  }

  createCode(length: number) {
    const alphabet = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
    return [...randomBytes(length)].map((byte) => alphabet[byte % alphabet.length]).join('');
  }

  updateRecord(record, fields) {
    Object.assign(record, fields, { updatedAt: this.createStamp() });
    this.changedListIds.add(record.listId ?? record.id);
  }

  getMembership(listId, userId) {
    return this.memberships.get(`${listId}/${userId}`);
  }

  getRole(listId, userId) {
    const membership = this.getMembership(listId, userId);
    const isLive = this.lists.get(listId)?.deletedAt === null && membership?.removedAt === null;
    return isLive ? membership.role : null;
  }

  addMembership(listId, userId, role) {
    const membership = { listId, userId, role, joinedAt: this.createStamp(), removedAt: null };
    this.memberships.set(`${listId}/${userId}`, membership);
    this.updateRecord(membership, {});
  }

  endMembership(membership) {
    this.updateRecord(membership, { removedAt: this.createStamp() });
  }

  findLiveMemberships(isMatch) {
    return [...this.memberships.values()].filter(
      (membership) => this.getRole(membership.listId, membership.userId) && isMatch(membership),
    );
  }
}
