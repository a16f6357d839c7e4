import { createApiClient } from './api-client';

function sendRequest(fetch, options = {}) {
  return createApiClient({ baseUrl: 'http://localhost', fetch, ...options }).send((client) =>
    client.GET('/health'),
  );
}

afterEach(() => jest.useRealTimers());

test('the token travels as a bearer header', async () => {
  const echoHeader = async (request) => Response.json(request.headers.get('Authorization'));
  expect(await sendRequest(echoHeader, { token: 'abc' })).toBe('Bearer abc');
});

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const waitForAbort = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  const result = sendRequest(waitForAbort).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toMatchObject({ status: null, code: 'timeout' });
});

test("a proxy's HTML error page becomes an ApiError", async () => {
  const respond = async () => new Response('<html>Bad gateway</html>', { status: 502 });
  await expect(sendRequest(respond)).rejects.toMatchObject({ status: 502, code: 'unknown' });
});

test("a captive portal's page is a network failure", async () => {
  await expect(sendRequest(async () => new Response('<html>Log in</html>'))).rejects.toMatchObject({
    code: 'network',
  });
});

test('a 401 is reported with its code', async () => {
  const onUnauthorized = jest.fn();
  const respond = async () =>
    Response.json({ code: 'account_deleted', message: '' }, { status: 401 });
  await expect(sendRequest(respond, { onUnauthorized })).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledWith(expect.objectContaining({ code: 'account_deleted' }));
});
