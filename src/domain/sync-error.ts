export const SYNC_ERRORS = [
  'network',
  'timeout',
  'invalidResponse',
  'rateLimited',
  'server',
  'session',
  'storage',
] as const;

/** Why a sync cycle failed. */
export type SyncError = (typeof SYNC_ERRORS)[number];

export function isUnreachable(error: SyncError | null): boolean {
  return error === 'network' || error === 'timeout';
}
