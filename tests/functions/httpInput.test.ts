// Sends malformed requests to the deployed HTTP functions. uploadMedia has tests of its own.
import fc from 'fast-check';

import { errorCodeSchema } from '@/domain/errors';
import { createConsentLink } from '@/functions/src/consent/consentLinks';

import { FUNCTIONS_URL, getAuthHeaders, getIdToken } from '../support/callServer';
import { createChild, createPendingChild } from '../support/fixtures';
import { EDGE_CASE_STRINGS } from '../support/requestArbitraries';

fc.configureGlobal({ seed: 20270111, numRuns: 25, endOnFailure: true });

/** Dots are left out, because a URL parser resolves them before the request is sent. */
const segmentArbitrary = fc
  .constantFrom(...EDGE_CASE_STRINGS.filter((text) => !/^\.+$/.test(text)), 'videos', 'fonts')
  .map((text) => encodeURIComponent(text.toWellFormed()));

const pathArbitrary = fc
  .tuple(fc.array(segmentArbitrary, { maxLength: 2 }), fc.constantFrom('', '.html', '.mp4', '.webp'))
  .map(([segments, extension]) => `/${segments.join('/')}${extension}`);

/** Repeated and bracketed names reach a handler as arrays and objects. */
function createParametersArbitrary(names: string[]) {
  const nameArbitrary = fc.constantFrom(...names.flatMap((name) => [name, `${name}[a]`]));
  return fc
    .array(fc.tuple(nameArbitrary, fc.constantFrom(...EDGE_CASE_STRINGS)), { maxLength: 3 })
    .map((entries) => new URLSearchParams(entries));
}

const requestArbitrary = fc.record({
  method: fc.constantFrom('GET', 'POST', 'PUT', 'DELETE'),
  path: pathArbitrary,
  parameters: createParametersArbitrary(['token', 'rendition', 'previewToken']),
});

function sendRequest(functionName: string, { method, path, parameters }, headers = {}) {
  return fetch(`${FUNCTIONS_URL}/${functionName}${path}?${parameters}`, { method, headers });
}

async function expectTypedError(response: Response) {
  expect(response.status).toBeLessThan(500);
  expect(errorCodeSchema.options).toContain((await response.json()).code);
}

let authHeaders;

beforeAll(async () => {
  authHeaders = getAuthHeaders(await getIdToken((await createChild()).id));
});

test.each(['serveMedia', 'deleteMedia', 'serveContent'])(
  '%s answers a malformed URL with a typed error',
  async (functionName) => {
    await fc.assert(
      fc.asyncProperty(requestArbitrary, async (request) => {
        const response = await sendRequest(functionName, request, authHeaders);

        // Deleting an upload that does not exist succeeds.
        if (response.status !== 204) await expectTypedError(response);
      }),
    );
  },
);

test.each(['serveMedia', 'deleteMedia'])('%s refuses a malformed ID token', async (functionName) => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^(Bearer )?([\w-]{0,8}\.){0,3}$/), async (authorization) => {
      const response = await fetch(`${FUNCTIONS_URL}/${functionName}/id`, { headers: { authorization } });

      expect(await response.json()).toMatchObject({ code: 'sessionEnded' });
    }),
    { numRuns: 8 },
  );
});

test.each(['handleConsentRequest', 'downloadExport'])(
  '%s answers a malformed URL with the page for an invalid link',
  async (functionName) => {
    await fc.assert(
      fc.asyncProperty(requestArbitrary, async (request) => {
        expect((await sendRequest(functionName, request)).status).toBe(410);
      }),
    );
  },
);

test('handleConsentRequest answers a malformed form with the form again', async () => {
  const link = await createConsentLink(await createPendingChild(), Date.now());

  await fc.assert(
    fc.asyncProperty(createParametersArbitrary(['decision', 'chat', 'posting']), async (body) => {
      expect(await (await fetch(link, { method: 'POST', body })).text()).toContain('value="approve"');
    }),
  );
});

test.each([
  ['beyond the end', 'bytes=99999999-', 416],
  ['malformed', 'bytes', 200],
])('serveContent answers a range that is %s', async (_description, range, expectedStatus) => {
  const response = await fetch(`${FUNCTIONS_URL}/serveContent/ollo/wave.webp`, { headers: { range } });

  expect(response.status).toBe(expectedStatus);
});
