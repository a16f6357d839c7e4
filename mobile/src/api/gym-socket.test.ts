import { openGymSocket } from './gym-socket';

const originalWebSocket = globalThis.WebSocket;
let sockets;

beforeEach(() => {
  jest.useFakeTimers();
  // The upper bound of the jitter.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  globalThis.WebSocket = function FakeWebSocket(url) {
    sockets.push(Object.assign(this, { url, send: jest.fn(), close: jest.fn() }));
  };
});

afterEach(() => {
  globalThis.WebSocket = originalWebSocket;
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function openSocket() {
  const listeners = { onMessage: jest.fn(), onRefused: jest.fn() };
  const close = openGymSocket({ apiUrl: 'https://api.example.com', token: 'secret', ...listeners });
  return { ...listeners, close };
}

function measureReconnectDelayMs() {
  const startMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('the token is the first message and is not in the URL', () => {
  openSocket();
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://api.example.com/gyms/socket');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('the reconnect delay doubles until a message arrives', () => {
  openSocket();
  expect([1, 2, 3].map(measureReconnectDelayMs)).toEqual([1_000, 2_000, 4_000]);
  sockets.at(-1).onmessage({ data: '{"topics":[],"notification":null}' });
  expect(measureReconnectDelayMs()).toBe(1_000);
});

test.each([4401, 4403])('close code %d reports a refusal', (code) => {
  const { onRefused } = openSocket();
  sockets[0].onclose({ code });
  expect(onRefused).toHaveBeenCalledTimes(1);
});

test('closing cancels a pending reconnect', () => {
  const { close } = openSocket();
  sockets[0].onclose({ code: 1006 });
  close();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
