export type Unsubscribe = () => void;

export interface ObservableValue<Value> {
  get(): Value;
  /** Calls the listeners only if `value` differs from the current one. */
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export interface BufferedEmitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Keeps the last event emitted with no listener, and delivers it once to the next listener. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvent: Event | undefined;

  function emit(event: Event): void {
    bufferedEvent = listeners.size === 0 ? event : undefined;
    [...listeners].forEach(listener => listener(event));
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedEvent !== undefined) emit(bufferedEvent);
      return () => void listeners.delete(listener);
    },
  };
}
