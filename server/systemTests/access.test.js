import { createCoachedMember } from '../../dev/testing/coaching.js';
import { createMemberWithAllRecords } from '../../dev/testing/createMemberWithAllRecords.js';
import { EXAMPLE_REQUEST_BUILDERS } from '../../dev/testing/exampleRequests.js';
import { getRegisteredRoutes, sendRouteRequest } from '../../dev/testing/routes.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';

// Every caller sends the route's example request, which names the owner's memberId and records
// wherever the route takes them. A request that names neither acts on the caller's own account.
// Columns: signed out, another member, another coach, the assigned coach, the owner.
const EXPECTED_STATUSES = {
  'GET /healthz': [200, 200, 200, 200, 200],

  'POST /auth/activate': [204, 204, 204, 204, 204],
  'POST /auth/sign-in': [204, 204, 204, 204, 204],
  'POST /auth/verify': [200, 200, 200, 200, 200],
  'POST /auth/sign-out': [401, 204, 204, 204, 204],
  'POST /auth/sign-out-all': [401, 204, 204, 204, 204],

  'GET /me': [401, 200, 200, 200, 200],
  'PATCH /me': [401, 200, 200, 200, 200],
  'DELETE /me': [401, 204, 403, 403, 204],
  'GET /me/access-log': [401, 200, 403, 403, 200],
  'GET /me/export': [401, 200, 403, 403, 200],
  'GET /me/doctor-summary': [401, 200, 403, 403, 200],

  'GET /home': [401, 200, 403, 403, 200],
  'GET /scores': [401, 404, 404, 200, 200],
  'GET /scores/current': [401, 404, 404, 200, 200],
  'GET /series/:metric': [401, 404, 404, 200, 200],
  'GET /weekly-review': [401, 404, 404, 200, 200],

  'GET /meds/search': [401, 200, 200, 200, 200],
  'GET /medications': [401, 404, 404, 200, 200],
  'POST /medications': [401, 200, 403, 403, 200],
  'DELETE /medications/:id': [401, 404, 403, 403, 204],

  'GET /assessments/questions': [401, 200, 200, 200, 200],
  'GET /assessments': [401, 404, 404, 200, 200],
  'POST /assessments': [401, 200, 403, 403, 200],

  'GET /biometrics': [401, 404, 404, 200, 200],
  'POST /biometrics': [401, 200, 403, 403, 200],
  'PATCH /biometrics/:id': [401, 404, 403, 403, 200],
  'DELETE /biometrics/:id': [401, 404, 403, 403, 204],

  'GET /labs': [401, 404, 404, 200, 200],
  'GET /labs/series': [401, 404, 404, 200, 200],
  'GET /labs/:id': [401, 404, 404, 200, 200],
  'GET /labs/:id/file': [401, 404, 404, 200, 200],
  'POST /labs/:id/review': [401, 403, 404, 200, 403],
  'POST /labs': [401, 404, 404, 200, 200],
  'POST /labs/upload': [401, 200, 403, 403, 200],
  'PATCH /labs/:id': [401, 404, 403, 403, 200],
  'DELETE /labs/:id': [401, 404, 403, 403, 204],

  'GET /cuisine-cards': [401, 200, 200, 200, 200],
  'GET /recent-dishes': [401, 200, 403, 403, 200],
  'GET /private-dishes': [401, 200, 403, 403, 200],
  'POST /private-dishes': [401, 200, 403, 403, 200],
  'DELETE /private-dishes/:id': [401, 404, 403, 403, 204],
  'GET /food-entries': [401, 404, 404, 200, 200],
  'POST /food-entries': [401, 404, 403, 403, 200],
  'PATCH /food-entries/:id': [401, 404, 403, 403, 200],
  'DELETE /food-entries/:id': [401, 404, 403, 403, 204],

  'GET /activity-days': [401, 404, 404, 200, 200],
  'PUT /activity-days': [401, 200, 403, 403, 200],
  'DELETE /activity-days/:id': [401, 404, 403, 403, 204],

  'GET /check-ins': [401, 404, 404, 200, 200],
  'PUT /check-ins': [401, 200, 403, 403, 200],
  'DELETE /check-ins/:localDate': [401, 404, 403, 403, 204],

  'GET /programmes': [401, 200, 200, 200, 200],
  'GET /programmes/:id': [401, 200, 200, 200, 200],
  'GET /enrolments': [401, 404, 404, 200, 200],
  'POST /enrolments': [401, 404, 404, 200, 200],
  'POST /enrolments/:id/leave': [401, 404, 403, 403, 200],
  'PUT /enrolments/:id/tasks/:taskId': [401, 404, 403, 403, 200],
  'DELETE /enrolments/:id/tasks/:taskId': [401, 404, 403, 403, 200],

  'GET /recommendations': [401, 404, 404, 200, 200],
  'POST /recommendations': [401, 403, 404, 200, 403],
  'PATCH /recommendations/:id': [401, 404, 403, 403, 200],

  'GET /messages': [401, 404, 404, 200, 200],
  'POST /messages': [401, 404, 404, 200, 200],
  'POST /messages/read': [401, 404, 404, 204, 204],

  'GET /members': [401, 403, 200, 200, 403],
  'GET /members/:memberId': [401, 403, 404, 200, 403],
  'GET /alerts': [401, 403, 404, 200, 403],
  'POST /alerts/:id/resolve': [401, 403, 404, 200, 403],
  'GET /saved-replies': [401, 403, 200, 200, 403],
  'POST /saved-replies': [401, 403, 200, 200, 403],
  'DELETE /saved-replies/:id': [401, 403, 404, 204, 403],

  'GET /articles': [401, 200, 200, 200, 200],
  'GET /articles/:id': [401, 200, 200, 200, 200],
  'GET /offers': [401, 200, 403, 403, 200],
  'GET /offers/:id/code': [401, 200, 403, 403, 200],
};
const ROUTE_NAMES = Object.keys(EXPECTED_STATUSES);

const deployment = setUpDeployment();
let api;
let readOnlyRecords;

beforeAll(async () => {
  api = await deployment.startInstance();
  readOnlyRecords = await createMemberWithAllRecords(api);
});

/** Sends routeName's example with the owner's record ids, but with memberId in place of theirs. */
async function sendForOtherMember(caller, routeName, memberId) {
  const request = await EXAMPLE_REQUEST_BUILDERS[routeName](readOnlyRecords, api);
  const query = request.query?.memberId ? { memberId } : request.query;
  return sendRouteRequest(caller, routeName, { ...request, query });
}

test('every registered route has expected statuses', async () => {
  const routesByName = await getRegisteredRoutes(api.repositories);

  expect(Object.keys(routesByName).sort()).toEqual([...ROUTE_NAMES].sort());
});

test.each(Object.entries(EXPECTED_STATUSES))('%s answers %j', async (routeName, expected) => {
  const records = routeName.startsWith('GET')
    ? readOnlyRecords
    : await createMemberWithAllRecords(api);
  const other = await createCoachedMember(api);

  const statuses = [];
  for (const caller of [api.signedOut, other.member, other.coach, records.coach, records.member]) {
    const request = await EXAMPLE_REQUEST_BUILDERS[routeName](records, api);
    statuses.push((await sendRouteRequest(caller, routeName, request)).status);
  }

  expect(statuses).toEqual(expected);
});

test.each([
  'GET /labs/:id',
  'GET /labs/:id/file',
  'POST /labs/:id/review',
  'POST /alerts/:id/resolve',
  'POST /messages/read',
])("%s hides the owner's record from a coach who names another member", async (routeName) => {
  const other = await createCoachedMember(api);

  const response = await sendForOtherMember(other.coach, routeName, other.member.id);

  expect(response.status).toBe(404);
});

test.each(['member', 'coach'])("another %s's reads hold none of the owner's data", async (role) => {
  const other = await createCoachedMember(api);
  const ownerDataPattern = new RegExp(`${readOnlyRecords.member.id}|Confidential|2\\.625|6\\.125`);

  const leakingRouteNames = [];
  for (const routeName of ROUTE_NAMES.filter((name) => name.startsWith('GET'))) {
    const { status, body } = await sendForOtherMember(other[role], routeName, other.member.id);
    if (status === 200 && ownerDataPattern.test(JSON.stringify(body))) {
      leakingRouteNames.push(routeName);
    }
  }

  expect(leakingRouteNames).toEqual([]);
});
