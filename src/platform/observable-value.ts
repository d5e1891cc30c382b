import type { Observable } from './services';

/** Notifies its listeners only when the value differs; the system's events often repeat. */
export class ObservableValue<Value> implements Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach((listener) => listener());
    }
  }
}
