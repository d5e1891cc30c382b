import type { ActionFailure } from '../../sync/action-results';

export interface FailureText {
  title: string;
  message: string;
}

/** Returns the text of each common failure. `goal` completes "Connect to …" and "Couldn’t …". */
export function buildFailureTexts(goal: string) {
  return {
    offline: { title: `Connect to ${goal}`, message: 'The server can’t be reached.' },
    rateLimited: { title: 'Too many attempts', message: 'Wait a while and try again.' },
    needsReconnect: {
      title: 'This phone is signed out',
      message: 'Choose “Reconnect” on the Lists tab, then try again.',
    },
    failed: { title: `Couldn’t ${goal}`, message: 'Try again in a moment.' },
  } satisfies Record<ActionFailure['status'], FailureText>;
}

/** Returns a failure's text as one paragraph, for a dialog. */
export function formatFailure<Status extends string>(
  failure: { status: Status } | null,
  texts: Record<Status, FailureText>,
): string | undefined {
  if (failure === null) {
    return undefined;
  }
  const { title, message } = texts[failure.status];
  return `${title}. ${message}`;
}
