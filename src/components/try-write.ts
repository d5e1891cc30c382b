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
    showErrorToast(error instanceof LimitError ? error.message : STORAGE_ERROR_MESSAGE);
    return false;
  }
  onSuccess?.(result);
  return true;
}
