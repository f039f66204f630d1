import { LIVE_TOPICS, LiveConnection } from './liveConnection';

function connectFakeSocket() {
  const sockets: Record<string, jest.Mock>[] = [];
  const FakeSocket = jest.fn(() => {
    const socket = { send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  });
  Object.assign(globalThis, { WebSocket: FakeSocket });
  const onTopic = jest.fn();
  const connection = new LiveConnection('https://api.evenday.test', 'secret', onTopic);
  connection.connect();
  sockets[0]!.onopen!();
  sockets[0]!.onmessage!({ data: '{"type":"ready"}' });
  return { connection, sockets, FakeSocket, onTopic };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token in the first message, not in the URL', () => {
  const { sockets, FakeSocket } = connectFakeSocket();
  expect(FakeSocket).toHaveBeenCalledWith('wss://api.evenday.test/live');
  expect(sockets[0]!.send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('reports every topic once it is ready', () => {
  expect(connectFakeSocket().onTopic.mock.calls.flat()).toEqual(LIVE_TOPICS);
});

it('replaces a connection that does not answer a ping', () => {
  const { sockets } = connectFakeSocket();
  jest.advanceTimersByTime(51_000);
  expect(sockets[0]!.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('does not reconnect after disconnect', () => {
  const { connection, sockets } = connectFakeSocket();
  sockets[0]!.onclose!({ code: 1006 });
  connection.disconnect();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
