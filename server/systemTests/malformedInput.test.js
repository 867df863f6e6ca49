import fc from 'fast-check';

import {
  buildFieldArbitrary,
  listRequestFields,
  replaceField,
} from '../../dev/testing/corruptRequests.js';
import { createMemberWithAllRecords } from '../../dev/testing/createMemberWithAllRecords.js';
import { EXAMPLE_REQUEST_BUILDERS } from '../../dev/testing/exampleRequests.js';
import { openRawConnection } from '../../dev/testing/openRawConnection.js';
import {
  getAuthorizedCaller,
  getRegisteredRoutes,
  sendRouteRequest,
} from '../../dev/testing/routes.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';

const RUN_COUNT_PER_FIELD = 12;
const ROUTE_NAMES = Object.keys(EXAMPLE_REQUEST_BUILDERS);

const deployment = setUpDeployment();
let api;
let routesByName;
let readOnlyRecords;

beforeAll(async () => {
  api = await deployment.startInstance();
  routesByName = await getRegisteredRoutes(api.repositories);
  readOnlyRecords = await createMemberWithAllRecords(api);
});

function expectSuccessOrClientError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) {
    expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
  }
}

test.concurrent.each(ROUTE_NAMES)(
  '%s never answers a corrupt field with a 5xx',
  async (routeName) => {
    const route = routesByName[routeName];
    const records =
      route.method === 'GET' ? readOnlyRecords : await createMemberWithAllRecords(api);
    const caller = getAuthorizedCaller(route, records);
    const example = await EXAMPLE_REQUEST_BUILDERS[routeName](records, api);
    const requestArbitraries = listRequestFields(route).map((field) =>
      buildFieldArbitrary(field).map((value) => replaceField(example, field.path, value)),
    );

    await fc.assert(
      fc.asyncProperty(fc.oneof(...requestArbitraries), async (request) => {
        expectSuccessOrClientError(await sendRouteRequest(caller, routeName, request));
      }),
      {
        seed: ROUTE_NAMES.indexOf(routeName),
        numRuns: RUN_COUNT_PER_FIELD * requestArbitraries.length,
      },
    );
  },
);

test('no read gives a 5xx for a member who has no profile and no records', async () => {
  const { coach } = readOnlyRecords;
  const member = await api.createMemberWithoutProfile({ coachId: coach.id });
  const records = { ...readOnlyRecords, member };

  for (const routeName of ROUTE_NAMES.filter((name) => name.startsWith('GET'))) {
    const caller = getAuthorizedCaller(routesByName[routeName], records);
    const request = await EXAMPLE_REQUEST_BUILDERS[routeName](records, api);
    expectSuccessOrClientError(await sendRouteRequest(caller, routeName, request));
  }
});

test.each(['Infinity', '-Infinity', '1e999'])('limit=%s gets 400', async (limit) => {
  const response = await readOnlyRecords.member.get(`/biometrics?limit=${limit}`);

  expect(response.status).toBe(400);
});

// JSON.stringify cannot produce these.
test.each([
  ['100,000 nested arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['a number that overflows to Infinity', '1e999'],
])('every JSON body field refuses %s', async (description, jsonText) => {
  const statuses = new Set();
  for (const [routeName, route] of Object.entries(routesByName)) {
    if (!route.schema.body || route.schema.consumes) {
      continue;
    }
    const caller = getAuthorizedCaller(route, readOnlyRecords);
    const example = await EXAMPLE_REQUEST_BUILDERS[routeName](readOnlyRecords, api);
    for (const { path } of listRequestFields(route).filter((field) => field.path[0] === 'body')) {
      const request = replaceField(example, path, 'PLACEHOLDER');
      const body = JSON.stringify(request.body).replace('"PLACEHOLDER"', jsonText);
      statuses.add((await sendRouteRequest(caller, routeName, { ...request, body })).status);
    }
  }

  expect([...statuses]).toEqual([400]);
});

test.each([
  ['a malformed percent-encoding', 400, 'GET /articles/%E0%A4%A HTTP/1.1'],
  ['a space in the URL', 400, 'GET /articles/a b HTTP/1.1'],
  ['an unknown method', 400, 'FETCH /me HTTP/1.1'],
  ['a negative Content-Length', 400, 'POST /auth/sign-in HTTP/1.1\r\nContent-Length: -1'],
  ['a path parameter of 101 characters', 414, `GET /articles/${'a'.repeat(101)} HTTP/1.1`],
  ['a malformed Content-Type', 415, 'POST /auth/sign-in HTTP/1.1\r\nContent-Type: ;'],
  ['a header of 20,000 characters', 431, `GET /me HTTP/1.1\r\nCookie: ${'a'.repeat(20_000)}`],
])('%s gets %i with { code, message }', async (description, status, requestHead) => {
  const connection = await openRawConnection(api.server);

  connection.sendText(`${requestHead}\r\nHost: localhost\r\n\r\n`);

  expect(await connection.readResponse()).toEqual({
    status,
    body: { code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) },
  });
});
