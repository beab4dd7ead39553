import { buildUpload, NEAR_SCENE, SCENE, sendRequest } from './helpers/api-client';
import { findLeaks } from './helpers/database-state';
import { useSharedServer } from './helpers/lifecycle';
import { openStream } from './helpers/streams';
import { createResponder, createUser, TEST_NUMBER } from './helpers/users';

const server = useSharedServer({ hasPushGateway: false, hasSmsGateway: false });

const NOTE = 'Third floor, bell Meier';
const ROLES = [
  'signed out',
  'stranger',
  'asked',
  'declined',
  'accepted',
  'withdrawn',
  'reporter',
  'removed member',
] as const;
type Role = (typeof ROLES)[number];

const ACTIONS_BY_ROLE: Partial<Record<Role, string[]>> = {
  declined: ['decline'],
  accepted: ['accept'],
  withdrawn: ['accept', 'withdraw'],
  'removed member': ['accept'],
};

/** An active incident with a note and one acceptor, and an actor who has `role` in it. */
async function arrangeRole(role: Role) {
  const reporter = await createUser(server);
  const member = await createResponder(server);
  const country = role === 'stranger' ? 'FR' : 'DE';
  const actor = role === 'reporter' ? reporter : await createUser(server, { country });
  const isTest = role === 'removed member';

  await reporter.request('PATCH', '/me', { testNumber: TEST_NUMBER });
  await member.joinGroup(reporter);
  if (isTest) await actor.joinGroup(reporter);
  const incidentId = await reporter.raiseAlert({ isTest });
  await reporter.request('PATCH', `/incidents/${incidentId}`, { note: NOTE });
  await member.sendResponse(incidentId, 'accept');
  for (const action of ACTIONS_BY_ROLE[role] ?? []) await actor.sendResponse(incidentId, action);
  if (isTest) await reporter.request('DELETE', `/groups/${reporter.groupId}/members/${actor.id}`);

  const secrets = [member.email, member.pushEndpoint, NEAR_SCENE.lat, NEAR_SCENE.lon];
  if (role !== 'reporter')
    secrets.push(reporter.email, reporter.pushEndpoint, reporter.joinCode, TEST_NUMBER);
  if (role !== 'reporter' && role !== 'accepted') secrets.push(SCENE.lat, SCENE.lon, NOTE);
  return { reporter, member, actor, incidentId, secrets };
}

// The statuses are in the order of ROLES.
// prettier-ignore
const ACCESS_MATRIX: [route: string, body: object | undefined, statuses: number[]][] = [
  ['GET /health', undefined,                               [200, 200, 200, 200, 200, 200, 200, 200]],
  ['GET /country', undefined,                              [200, 200, 200, 200, 200, 200, 200, 200]],
  ['GET /openapi.json', undefined,                         [200, 200, 200, 200, 200, 200, 200, 200]],
  ['POST /auth/code', {},                                  [400, 400, 400, 400, 400, 400, 400, 400]],
  ['POST /auth/verify', {},                                [400, 400, 400, 400, 400, 400, 400, 400]],
  ['POST /auth/sign-out', undefined,                       [401, 204, 204, 204, 204, 204, 204, 204]],
  ['GET /me', undefined,                                   [401, 200, 200, 200, 200, 200, 200, 200]],
  ['PATCH /me', { firstName: 'Kim' },                      [401, 200, 200, 200, 200, 200, 200, 200]],
  ['DELETE /me', undefined,                                [401, 204, 204, 204, 204, 204, 204, 204]],
  ['GET /groups', undefined,                               [401, 200, 200, 200, 200, 200, 200, 200]],
  ['POST /groups/join', { code: '{joinCode}' },            [401, 200, 200, 200, 200, 200, 409, 200]],
  ['POST /groups/{id}/code', undefined,                    [401, 404, 404, 404, 404, 404, 200, 404]],
  ['DELETE /groups/{id}/members/{userId}', undefined,      [401, 404, 404, 404, 404, 404, 204, 404]],
  ['POST /incidents', buildUpload({ id: '{id}' }),         [401, 409, 409, 409, 409, 409, 200, 409]],
  ['GET /incidents/{id}', undefined,                       [401, 404, 404, 404, 200, 404, 200, 404]],
  ['PATCH /incidents/{id}', { note: 'Changed' },           [401, 404, 404, 404, 404, 404, 200, 404]],
  ['POST /incidents/{id}/message', undefined,              [401, 404, 404, 404, 404, 404, 200, 404]],
  ['POST /incidents/{id}/cancel', undefined,               [401, 404, 404, 404, 404, 404, 200, 404]],
  ['POST /incidents/{id}/close', undefined,                [401, 404, 404, 404, 404, 404, 200, 404]],
  ['POST /incidents/{id}/respond', { action: 'accept' },   [401, 404, 400, 400, 200, 400, 403, 404]],
  ['POST /incidents/{id}/respond', { action: 'decline' },  [401, 404, 204, 204, 409, 204, 403, 204]],
  ['POST /incidents/{id}/respond', { action: 'withdraw' }, [401, 404, 409, 409, 204, 204, 403, 204]],
  ['POST /incidents/{id}/respond', { action: 'arrived' },  [401, 404, 409, 409, 204, 409, 403, 409]],
  ['POST /incidents/{id}/false-alarm', undefined,          [401, 404, 404, 404, 204, 204, 404, 204]],
  ['GET /history', undefined,                              [401, 200, 200, 200, 200, 200, 200, 200]],
  ['DELETE /history/{id}', undefined,                      [401, 404, 404, 409, 409, 409, 409, 409]],
];

describe.each(ROLES)('role: %s', (role) => {
  let scenario: Awaited<ReturnType<typeof arrangeRole>> | undefined;
  const cases = ACCESS_MATRIX.map(([route, body, statuses]) => ({
    route,
    body,
    action: body && 'action' in body ? `${body.action} ` : '',
    expectedStatus: statuses[ROLES.indexOf(role)],
  }));

  it.each(cases)(
    '$route $action-> $expectedStatus, and leaks nothing',
    async ({ route, body, expectedStatus }) => {
      scenario ??= await arrangeRole(role);
      const { reporter, member, actor, incidentId, secrets } = scenario;
      const [method = '', pathTemplate = ''] = route.split(' ');
      const fillTemplate = (template: string) =>
        template
          .replace('{id}', route.includes('/groups') ? reporter.groupId : incidentId)
          .replace('{userId}', member.id)
          .replace('{joinCode}', reporter.joinCode);

      const response = await sendRequest(server.url, method, fillTemplate(pathTemplate), {
        token: role === 'signed out' ? undefined : actor.token,
        rawBody: body && fillTemplate(JSON.stringify(body)),
      });
      // A read or a refusal changes nothing, so the next case reuses the scenario.
      if (method !== 'GET' && response.status < 400) scenario = undefined;

      expect(response.status).toBe(expectedStatus);
      expect(findLeaks(response.text, secrets)).toEqual([]);
    },
  );
});

describe('GET /alerts', () => {
  it('refuses a signed-out caller', async () => {
    expect((await sendRequest(server.url, 'GET', '/alerts')).status).toBe(401);
  });

  it.each(ROLES.slice(1))('offers the rounded position only while asked: %s', async (role) => {
    const { actor, incidentId, secrets } = await arrangeRole(role);
    const snapshot = JSON.stringify((await openStream(actor)).events);
    expect(snapshot.includes(incidentId)).toBe(role === 'asked');
    expect(findLeaks(snapshot, [...secrets, SCENE.lat, SCENE.lon])).toEqual([]);
  });
});

it('covers every route of the OpenAPI description', async () => {
  const { body } = await sendRequest(server.url, 'GET', '/openapi.json');
  const describedRoutes = Object.entries<object>(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const testedRoutes = [...ACCESS_MATRIX.map(([route]) => route), 'GET /alerts'];
  expect(new Set(testedRoutes)).toEqual(new Set(describedRoutes));
});
