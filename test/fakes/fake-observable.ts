export class FakeObservable<Value> {
  private listeners = new Set<() => void>();

  constructor(private value: Value) {}

  get = () => this.value;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: Value) {
    this.value = value;
    [...this.listeners].forEach((listener) => listener());
  }
}
