/** Answers each request to `path` with the server's error body. Returns the function that undoes it. */
export async function failRequests(phone, path, status, code) {
  const url = process.env.E2E_API_URL + path;
  const headers = { 'access-control-allow-origin': '*' };
  const respond = (route) => route.fulfill({ status, headers, json: { code, message: code } });
  await phone.page.route(url, respond);
  return () => phone.page.unroute(url, respond);
}

/** Delays the next request to `path` until the returned function is called. */
export async function delayRequest(phone, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let isClaimed = false;
  // Not `times: 1`: when such a route expires, Playwright lets every delayed request go.
  await phone.page.route(process.env.E2E_API_URL + path, (route) => {
    if (isClaimed) return route.fallback();
    isClaimed = true;
    return released.then(() => route.continue());
  });
  return release;
}

/** Runs `action`, and resolves to the body that it posts to `path`. */
export async function captureRequestBody(phone, path, action) {
  const request = phone.page.waitForRequest(
    (item) => item.url() === process.env.E2E_API_URL + path && item.method() === 'POST',
  );
  await action();
  return (await request).postDataJSON();
}

export function configureSpeech(phone, settings) {
  return phone.page.evaluate(
    (values) => void Object.assign(globalThis.fakes.speechRecognizer, values),
    settings,
  );
}
