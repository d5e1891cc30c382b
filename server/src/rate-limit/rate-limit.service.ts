import { Inject, Injectable } from '@nestjs/common';
import { TokenService } from '../auth/token.service.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../db/database.js';
import { recordHit, removeHit } from '../db/queries/rate-limits.js';
import { RateLimitError } from '../http/api-error.js';
import { getNetworkPrefix } from './network-prefix.js';
import { type LimitedAction, RATE_LIMITS, type Subjects } from './rate-limits.js';

/** Counts in PostgreSQL, so that a limit holds across instances and restarts. */
@Injectable()
export class RateLimitService {
  constructor(
    private readonly database: Database,
    private readonly tokenService: TokenService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Counts one hit per subject. Throws at the first subject over its limit. */
  async consumeQuota<Action extends LimitedAction>(
    action: Action,
    subjects: Subjects<Action>,
  ): Promise<void> {
    const { windowMinutes } = RATE_LIMITS[action];
    for (const { key, maxHitCount } of this.getCounters(action, subjects)) {
      const [window] = await this.database.run(recordHit({ key, windowMinutes }));
      if (window && window.hitCount > maxHitCount)
        throw new RateLimitError(window.remainingSeconds);
    }
  }

  /** Undoes `consumeQuota`, for an action that is limited only when it fails. */
  async refundQuota<Action extends LimitedAction>(
    action: Action,
    subjects: Subjects<Action>,
  ): Promise<void> {
    for (const { key } of this.getCounters(action, subjects)) {
      await this.database.run(removeHit({ key }));
    }
  }

  private getCounters<Action extends LimitedAction>(action: Action, subjects: Subjects<Action>) {
    return Object.entries(RATE_LIMITS[action].maxHits).map(([kind, maxHitCount]) => {
      const subject = subjects[kind as keyof Subjects<Action>];
      const identity = kind === 'ipAddress' ? getNetworkPrefix(subject) : subject;
      return {
        key: this.tokenService.hashWithSecret(`${action}.${kind}`, identity),
        maxHitCount: Math.ceil(maxHitCount * this.config.RATE_LIMIT_MULTIPLIER),
      };
    });
  }
}
