import { LimitError } from '../domain/limits';
import { showErrorToast } from './toast';

const STORAGE_ERROR_MESSAGE = 'Couldn’t save on this phone. Free up some storage and try again.';

/**
 * Runs a local write and passes its result to `onSuccess`. When the write throws, shows an error
 * toast instead and returns false, so that the caller keeps what the user typed.
 */
export function tryWrite<Result>(
  write: () => Result,
  onSuccess?: (result: Result) => void,
): boolean {
  let result: Result;
  try {
    result = write();
  } catch (error) {
    reportWriteError(error);
    return false;
  }
  onSuccess?.(result);
  return true;
}

function reportWriteError(error: unknown): void {
  if (error instanceof LimitError) {
    showErrorToast(error.message);
  } else {
    console.error('A local write failed', error);
    showErrorToast(STORAGE_ERROR_MESSAGE);
  }
}
