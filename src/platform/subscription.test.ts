import { createBufferedEmitter, createObservableValue } from './subscription';

describe('createObservableValue', () => {
  it('notifies only of changes', () => {
    const value = createObservableValue(1);
    const listener = jest.fn();
    value.subscribe(listener);
    [1, 2, 2, 1].forEach(value.set);
    expect(listener.mock.calls).toEqual([[2], [1]]);
  });
});

describe('createBufferedEmitter', () => {
  it('delivers an event emitted with no listener to the next listener only', () => {
    const emitter = createBufferedEmitter();
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    emitter.emit('event');

    const unsubscribe = emitter.subscribe(firstListener);
    unsubscribe();
    emitter.subscribe(secondListener);

    expect(firstListener.mock.calls).toEqual([['event']]);
    expect(secondListener).not.toHaveBeenCalled();
  });
});
