import { ObservableValue } from './observable-value';

it('notifies once when the same new value is set twice', () => {
  const observable = new ObservableValue(false);
  const listener = jest.fn();
  observable.subscribe(listener);

  observable.set(true);
  observable.set(true);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify a listener that has unsubscribed', () => {
  const observable = new ObservableValue(false);
  const listener = jest.fn();
  const unsubscribe = observable.subscribe(listener);

  unsubscribe();
  observable.set(true);

  expect(listener).not.toHaveBeenCalled();
});
