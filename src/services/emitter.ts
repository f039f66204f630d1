import type { Unsubscribe } from '../platform';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

/** A value in the shape that `useSyncExternalStore` reads. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter();

  constructor(private value: Value) {}

  readonly subscribe = this.changes.subscribe;

  readonly get = (): Value => this.value;

  set(value: Value): void {
    this.value = value;
    this.changes.emit();
  }
}
