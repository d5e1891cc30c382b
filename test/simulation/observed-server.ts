import type { Model } from './model';

/**
 * Passes requests to the real server one at a time, so that the model sees them in the server's
 * order, and compares each response with the model.
 */
export class ObservedServer {
  /** Collected instead of thrown, because the app catches errors of `fetch`. */
  readonly violations: string[] = [];
  readonly intentsByChangeId = new Map();
  private previousDelivery: Promise<unknown> = Promise.resolve();

  constructor(
    readonly url: string,
    private readonly model: Model,
  ) {}

  deliver(userId, request): Promise<{ status: number; text: string }> {
    const delivery = this.previousDelivery.then(() => this.sendAndObserve(userId, request));
    this.previousDelivery = delivery;
    return delivery;
  }

  private async sendAndObserve(userId, { url, ...init }) {
    const response = await fetch(url, init);
    const text = await response.text();
    const { pathname } = new URL(url);
    if (response.ok) {
      this.observe(userId, pathname, init.body && JSON.parse(init.body), text && JSON.parse(text));
    } else if (response.status >= 500 || pathname.startsWith('/sync/')) {
      this.violations.push(`${pathname} answered ${response.status}: ${text}`);
    }
    return { status: response.status, text };
  }

  private observe(userId, pathname, requestBody, responseBody) {
    const [, resource, listId, action, memberId] = pathname.split('/');
    if (pathname === '/sync/push') {
      this.observePush(userId, requestBody.changes, responseBody.results);
    } else if (pathname === '/sync/pull') {
      this.observePull(userId, responseBody);
    } else if (resource === 'join') {
      this.model.addMember(responseBody.listId, userId);
    } else if (action === 'leave' || action === 'members') {
      this.model.removeMember(listId, memberId ?? userId);
    }
  }

  private observePush(userId, changes, results) {
    changes.forEach((change, index) => {
      const isAccepted = this.model.receive(userId, this.intentsByChangeId.get(change.id));
      const { status } = results[index];
      // The status of a deletion without an effect depends on the cause; the final state covers it.
      if (isAccepted !== (status === 'ok') && change.op !== 'delete') {
        this.violations.push(`Unexpected status ${status} for ${JSON.stringify(change)}`);
      }
    });
  }

  private observePull(userId, pull) {
    const listIds = [
      ...pull.accessibleListIds,
      ...pull.lists.map((list) => list.id),
      ...[...pull.items, ...pull.memberships, ...pull.inviteCodes].map((record) => record.listId),
    ];
    const leakedIds = [
      ...listIds.filter((listId) => !this.model.hasAccess(userId, listId)),
      ...pull.templates.map(({ id }) => id).filter((id) => !this.model.ownsTemplate(userId, id)),
    ];
    if (leakedIds.length > 0) {
      this.violations.push(`A pull returned records without access: ${leakedIds.join(', ')}`);
    }
  }
}
