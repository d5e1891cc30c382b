import { LimitError } from '../domain/limits';
import { showErrorToast } from './toast';
import { tryWrite } from './try-write';

jest.mock('./toast', () => ({ showErrorToast: jest.fn() }));

beforeEach(() => {
  jest
    .spyOn(console, 'error')
    .mockImplementation(() => {})
    .mockClear();
});

function throwError(error) {
  return () => {
    throw error;
  };
}

it('passes the result of a successful write on', () => {
  const onSuccess = jest.fn();

  expect(tryWrite(() => 'list-id', onSuccess)).toBe(true);
  expect(onSuccess).toHaveBeenCalledWith('list-id');
});

it('reports a failed write to the caller', () => {
  const onSuccess = jest.fn();

  expect(tryWrite(throwError(new Error('SQLITE_FULL')), onSuccess)).toBe(false);
  expect(onSuccess).not.toHaveBeenCalled();
});

it('shows the message of a limit error', () => {
  tryWrite(throwError(new LimitError('This list is full.')));

  expect(showErrorToast).toHaveBeenLastCalledWith('This list is full.');
});

it('shows advice in place of the message of any other error', () => {
  tryWrite(throwError(new Error('SQLITE_FULL')));

  expect(showErrorToast).toHaveBeenLastCalledWith(expect.stringMatching(/^Couldn’t save/));
});

it('logs the cause of an unexpected error', () => {
  const error = new Error('SQLITE_FULL');

  tryWrite(throwError(error));

  expect(console.error).toHaveBeenCalledWith('A local write failed', error);
});

it('does not log a limit error', () => {
  tryWrite(throwError(new LimitError('This list is full.')));

  expect(console.error).not.toHaveBeenCalled();
});
