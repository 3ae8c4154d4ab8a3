import { once } from 'node:events';
import { FORMAT_VERSION } from '@dealbook/domain/wire/format';
import { SESSION_MS } from '@dealbook/server/auth/session';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { routeRules, soundRequest } from './route-rules';
import { SECRET, startSite } from './site';

const { server, routes, newWorkspace } = await startSite();

const callers = {
  nobody: () => ({}),
  'an expired token': async ({ owner }) => {
    server.advanceClock(-SESSION_MS);
    const { sessionToken: token } = await server.signIn(owner.email);
    server.advanceClock(SESSION_MS);
    return { token };
  },
  "another workspace's owner": async () => (await newWorkspace()).owner,
  'a removed member': (workspace) => workspace.newRemovedMember(),
  staff: (workspace) => workspace.newStaff(),
  'the owner': ({ owner }) => owner,
};

const signedOut = { nobody: 'unauthenticated', 'an expired token': 'unauthenticated' };
const outsiders = {
  ...signedOut,
  "another workspace's owner": 'not_member',
  'a removed member': 'member_removed',
};
const refusals = {
  anyone: {},
  account: signedOut,
  member: outsiders,
  owner: { ...outsiders, staff: 'not_allowed' },
};

test('every route of the server has a rule', () => {
  expect(routes.toSorted()).toEqual(Object.keys(routeRules).toSorted());
});

describe.each(Object.keys(callers))('as %s', (caller) => {
  test.each(routes)('%s', async (route) => {
    const workspace = await newWorkspace();
    const { token } = await callers[caller](workspace);
    const { method, parameters, pathWith, body } = await soundRequest(route, workspace);
    const before = await workspace.version();
    const answer = await server.request(method, pathWith(parameters), { token, body });

    const { who } = routeRules[route];
    const refusal = refusals[who][caller];
    if (refusal) expect(answer.body).toEqual({ error: refusal, message: expect.any(String) });
    else if (who === 'member' || who === 'owner') expect(answer.status).toBe(200);
    else expect(answer.status).toBeLessThan(500);
    if (refusal || caller in outsiders) {
      expect(JSON.stringify(answer.body)).not.toContain(SECRET);
      const clearsOwnPhone = route === 'DELETE /v1/account' && caller === 'a removed member';
      if (!clearsOwnPhone) expect(await workspace.version()).toEqual(before);
    }
  });

  test('the socket', async () => {
    const workspace = await newWorkspace();
    const { token = '' } = await callers[caller](workspace);
    const socket = new WebSocket(`${server.url}/v1/events`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token, workspaceId: workspace.id, format: FORMAT_VERSION }));
    const firstWord = await Promise.race([
      once(socket, 'message').then(([data]) => JSON.parse(data).type),
      once(socket, 'close').then(([, reason]) => String(reason)),
    ]);
    socket.close();
    expect(firstWord).toBe(outsiders[caller] ?? 'ready');
  });
});

test('after all that, the logs hold no code, token, address or deal', () => {
  const logs = server.logs.join('\n');
  expect(logs).toContain('/v1/workspaces/:workspaceId/push');
  expect(logs).not.toMatch(new RegExp(`${SECRET}|@example|eyJ|A{16}`));
  for (const { code } of server.codes) expect(logs).not.toContain(`"${code}"`);
});
