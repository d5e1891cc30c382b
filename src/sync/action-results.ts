/** The ways in which any action that needs the server can fail. */
export type ActionFailure =
  /** There is no connection, or the server did not answer. */
  | { status: 'offline' }
  | { status: 'rateLimited' }
  /** Sync is paused until the user reconnects the account. */
  | { status: 'needsReconnect' }
  | { status: 'failed' };

export type CreateInviteResult =
  { status: 'ok'; code: string; expiresAt: number } | { status: 'forbidden' } | ActionFailure;

export type JoinListResult =
  | { status: 'ok'; listId: string }
  | { status: 'alreadyMember'; listId: string }
  /** The code is unknown, revoked or expired. */
  | { status: 'notFound' }
  | { status: 'listFull' }
  | { status: 'tooManyLists' }
  | ActionFailure;

export type MembershipResult = { status: 'ok' } | { status: 'forbidden' } | ActionFailure;

export type StartLinkResult =
  { status: 'ok' } | { status: 'invalidEmail' } | { status: 'mailUnavailable' } | ActionFailure;

/**
 * - `linked`: the address now belongs to this device's account.
 * - `signedIn`: the device is on the address's existing account, and kept its lists.
 * - `copied`: a reconnect ended on another account, so the local lists became private copies.
 */
export type LinkOutcome = 'linked' | 'signedIn' | 'copied';

export type Confirmation = { status: 'ok'; email: string; outcome: LinkOutcome };

export type ConfirmLinkResult =
  | Confirmation
  | { status: 'wrongCode' }
  | { status: 'expiredCode' }
  /** The address belongs to another account, and this account has an address of its own. */
  | { status: 'emailInUse' }
  | ActionFailure;

export type AccountResult = { status: 'ok' } | ActionFailure;
