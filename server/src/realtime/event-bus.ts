import { Injectable, Logger } from '@nestjs/common';
import { Database } from '../db/database.js';
import { notifyChannel } from '../db/queries/notifications.js';

const CHANNEL = 'tickback_events';

export interface ListChangedEvent {
  type: 'listChanged';
  listId: string;
  userIds: string[];
}

export type ServerEvent = ListChangedEvent | { type: 'accountRemoved'; userId: string };

/**
 * Carries events to every instance, this one included, through LISTEN and NOTIFY.
 *
 * Events are sent after their transaction has committed. A NOTIFY inside it would hold a global
 * lock until the commit is on disk, which makes unrelated writes commit one at a time.
 */
@Injectable()
export class EventBus {
  private readonly logger = new Logger(EventBus.name);
  private readonly queuedPayloads = new Set<string>();
  private isSending = false;

  constructor(private readonly database: Database) {}

  publish(events: ServerEvent[]): void {
    for (const event of events) this.queuedPayloads.add(JSON.stringify(event));
    if (!this.isSending) void this.sendQueuedPayloads();
  }

  /** `onReconnect` runs when the connection is back after a drop, during which events are lost. */
  async subscribe(onEvent: (event: ServerEvent) => void, onReconnect: () => void): Promise<void> {
    let hasListened = false;
    await this.database.listen(
      CHANNEL,
      (payload) => onEvent(JSON.parse(payload) as ServerEvent),
      () => {
        if (hasListened) onReconnect();
        hasListened = true;
      },
    );
  }

  /** Events that are published while one statement is in flight share the next one. */
  private async sendQueuedPayloads(): Promise<void> {
    this.isSending = true;
    while (this.queuedPayloads.size > 0) {
      const payloads = [...this.queuedPayloads];
      this.queuedPayloads.clear();
      try {
        await this.database.run(notifyChannel({ channel: CHANNEL, payloads }));
      } catch (error) {
        // The writes are committed, and reach the clients with their next periodic pull.
        this.logger.error(error);
      }
    }
    this.isSending = false;
  }
}
