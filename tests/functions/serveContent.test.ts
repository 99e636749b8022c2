import { FUNCTIONS_URL } from '../support/callServer';

function fetchContent(path, headers = {}) {
  return fetch(`${FUNCTIONS_URL}/serveContent/${path}`, { headers });
}

/** Uses HEAD, because an unread body keeps its connection, and so the test process, open. */
async function getHeader(path, name) {
  return (await fetch(`${FUNCTIONS_URL}/serveContent/${path}`, { method: 'HEAD' })).headers.get(name);
}

test.each([
  ['ollo/wave.webp', 'image/webp'],
  ['fonts/Lexend_400Regular.ttf', 'font/ttf'],
])('%s is served as %s without a sign-in', async (path, contentType) => {
  expect(await getHeader(path, 'content-type')).toBe(contentType);
});

test('a page is served with a policy that allows no other origin', async () => {
  const policy = await getHeader('selfie.html', 'content-security-policy');

  expect(policy).toMatch(/^default-src 'none';.* connect-src data: blob:;/);
});

test('a page is denied the camera', async () => {
  expect(await getHeader('selfie.html', 'permissions-policy')).toContain('camera=()');
});

test('a range request gets that range', async () => {
  const response = await fetchContent('ollo/wave.webp', { Range: 'bytes=0-3' });

  expect(response.status).toBe(206);
  expect(await response.text()).toBe('RIFF');
});

test('a request with the current ETag gets 304', async () => {
  const etag = await getHeader('ollo/wave.webp', 'etag');

  // Without a Cache-Control header of its own, fetch adds `no-cache` to a conditional request.
  const response = await fetchContent('ollo/wave.webp', {
    'If-None-Match': etag,
    'Cache-Control': 'max-age=0',
  });

  expect(response.status).toBe(304);
});

test.each(['missing.html', 'ollo/', '..%2Findex.js'])('%s is not found', async (path) => {
  expect((await fetchContent(path)).status).toBe(404);
});
