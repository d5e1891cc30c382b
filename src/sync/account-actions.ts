import * as accountApi from '../api/account-api';
import { SessionError, TransportError } from '../api/errors';
import { updateProfile } from '../db/apply-change';
import { getProfile, setDisplayName, type Profile } from '../db/profile';
import { bindToAccount, copyDataToAccount } from '../db/sync/account-data';
import { updateSyncState } from '../db/sync/sync-state';
import { ensureAccount, isDeletionConfirmed, wipeDevice } from './account-binding';
import type {
  AccountResult,
  Confirmation,
  ConfirmLinkResult,
  StartLinkResult,
} from './action-results';
import { runAction, type ActionDependencies } from './run-action';
import type { Synchronize } from './sync-engine';

const START_ERROR_RESULTS = {
  invalid_request: { status: 'invalidEmail' },
  mail_unavailable: { status: 'mailUnavailable' },
} as const;

const CONFIRM_ERROR_RESULTS = {
  confirmation_code_wrong: { status: 'wrongCode' },
  confirmation_code_expired: { status: 'expiredCode' },
  email_in_use: { status: 'emailInUse' },
} as const;

/** Each action has updated the local rows when it resolves, and none rejects. */
export class AccountActions {
  /** The state before a confirmation whose response was lost. Its code may now be used up. */
  private unansweredConfirmation: { profile: Profile; wasPaused: boolean } | null = null;

  constructor(private readonly dependencies: ActionDependencies) {}

  /** Mails a confirmation code. While sync is paused, a temporary account requests it. */
  startLink(email: string): Promise<StartLinkResult> {
    const { store, session } = this.dependencies;
    return runAction(this.dependencies, START_ERROR_RESULTS, async () => {
      if (await detectPause(ensureAccount(store, session))) {
        await session.openAccount();
      }
      await accountApi.startEmailLink(session, email);
      this.unansweredConfirmation = null;
      return { status: 'ok' };
    });
  }

  /** Links the address, or moves this device to the account that already has it. */
  confirmLink(code: string): Promise<ConfirmLinkResult> {
    return runAction(this.dependencies, CONFIRM_ERROR_RESULTS, async (synchronize) => {
      const isPaused = await detectPause(synchronize());
      const earlierConfirmation = isPaused ? null : this.findEarlierConfirmation();
      const confirmation = earlierConfirmation ?? (await this.confirmCode(code, isPaused));
      this.unansweredConfirmation = null;
      await attemptCycle(synchronize);
      return confirmation;
    });
  }

  /** Ends a pause by uploading the lists and templates, as copies, to a new account. */
  continueOnNewAccount(): Promise<AccountResult> {
    const { session } = this.dependencies;
    return runAction(this.dependencies, {}, async (synchronize) => {
      const { userId } = await session.openAccount();
      this.resumeOnAccount(userId, true);
      await attemptCycle(synchronize);
      return { status: 'ok' };
    });
  }

  /** Wipes the device only after the server has deleted the account. */
  deleteAccount(): Promise<AccountResult> {
    const { store, session, engine } = this.dependencies;
    return runAction(this.dependencies, {}, async () => {
      try {
        await ensureAccount(store, session);
        // Once the tokens are known to be valid, a later refusal can only mean the deletion.
        await session.refresh();
        updateSyncState(store, { isDeletingAccount: true });
        await accountApi.deleteAccount(session);
      } catch (error) {
        if (!isDeletionConfirmed(store, error)) {
          throw error;
        }
      }
      await wipeDevice(store, session);
      engine.clearFailure();
      return { status: 'ok' };
    });
  }

  private async confirmCode(code: string, isPaused: boolean): Promise<Confirmation> {
    const { store, session } = this.dependencies;
    const profile = getProfile(store);
    const { email, ...access } = await accountApi.confirmEmailLink(session, code).catch((error) => {
      if (error instanceof TransportError) {
        this.unansweredConfirmation = { profile, wasPaused: isPaused };
      }
      throw error;
    });
    const isNewAddress = access.userId === (await session.readTokens())?.userId;
    await session.updateAccessToken(access);
    store.write(() => {
      if (isPaused) {
        this.resumeOnAccount(access.userId, isNewAddress);
      }
      updateProfile(store, { email });
    });
    if (isPaused && access.userId !== profile.userId) {
      return { status: 'ok', email, outcome: 'copied' };
    }
    return { status: 'ok', email, outcome: isNewAddress ? 'linked' : 'signedIn' };
  }

  /** Call this after a cycle, whose pull shows whether an unanswered confirmation succeeded. */
  private findEarlierConfirmation(): Confirmation | null {
    const earlier = this.unansweredConfirmation;
    const { userId, email } = getProfile(this.dependencies.store);
    if (earlier === null || email === null) {
      return null;
    }
    if (earlier.wasPaused || userId !== earlier.profile.userId) {
      return { status: 'ok', email, outcome: 'signedIn' };
    }
    return email === earlier.profile.email ? null : { status: 'ok', email, outcome: 'linked' };
  }

  /** An account that existed before keeps its own display name. */
  private resumeOnAccount(userId: string, isNewAccount: boolean): void {
    const { store } = this.dependencies;
    const profile = getProfile(store);
    if (userId === profile.userId) {
      return bindToAccount(store, userId);
    }
    store.write(() => {
      copyDataToAccount(store, userId);
      if (isNewAccount && profile.displayName !== '') {
        setDisplayName(store, profile.displayName);
      }
    });
  }
}

/** Resolves to true when `attempt` fails because the account must be reconnected. */
async function detectPause(attempt: Promise<void>): Promise<boolean> {
  try {
    await attempt;
    return false;
  } catch (error) {
    if (error instanceof SessionError) {
      return true;
    }
    throw error;
  }
}

/** The action has succeeded whatever this cycle does; the engine retries a failed one. */
async function attemptCycle(synchronize: Synchronize): Promise<void> {
  await Promise.allSettled([synchronize()]);
}
