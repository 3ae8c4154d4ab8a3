import { FORMAT_HEADER, FORMAT_VERSION } from '@dealbook/domain/wire/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { soundRequest } from './route-rules';
import { change, newRows, pushBody, startSite } from './site';

const { server, routes, newPerson, newWorkspace } = await startSite();

// As JSON text, since some of these cannot be built or written as values.
const ODD = [
  '"\\u0000"',
  '"a\\ud83d"',
  '""',
  `"${'x'.repeat(20_000)}"`,
  '"0000-01-01"',
  '"9999-12-31"',
  '"2027-02-30"',
  '"__proto__"',
  '"constructor"',
  `"'; drop table deals; --"`,
  '1e400',
  '1e30',
  '9007199254740991',
  '2147483648',
  '-1',
  '0.5',
  'null',
  'true',
  '[]',
  '{"\\u0000": 1}',
  '['.repeat(10_000) + ']'.repeat(10_000),
];
const oddJson = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD) },
  fc.json({ stringUnit: 'binary' }),
);
const oddSegment = fc.oneof(
  fc.constantFrom('%00', '%ED%A0%BD', '%', '1e400', 'x'.repeat(5000)),
  fc.webSegment(),
);

const placesIn = (value) => [
  [],
  ...Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) =>
    placesIn(inner).map((place) => [key, ...place]),
  ),
];

function jsonWith(body, place, odd) {
  const root = { body: structuredClone(body) };
  const keys = ['body', ...place];
  keys.slice(0, -1).reduce((inner, key) => inner[key], root)[keys.at(-1)] = '<odd>';
  return JSON.stringify(root.body).replace('"<odd>"', () => odd);
}

async function expectNoFault(method, path, { token }, body) {
  const headers = {
    [FORMAT_HEADER]: FORMAT_VERSION,
    authorization: `Bearer ${token}`,
    ...(body && { 'content-type': 'application/json' }),
  };
  const response = await fetch(server.url + path, { method, headers, body, redirect: 'manual' });
  expect(response.status, `${body?.slice(0, 3000)} got ${await response.text()}`).toBeLessThan(500);
}

test.each(routes)('odd values never make %s fail', async (route) => {
  const workspace = await newWorkspace();
  const { method, parameters, pathWith, body } = await soundRequest(route, workspace);
  const sound = { ...parameters, '*': workspace.rows.send.values.token };
  const oddCase = fc.record({
    odd: oddJson,
    segment: oddSegment,
    place: fc.constantFrom(...placesIn(body)),
  });
  await fc.assert(
    fc.asyncProperty(oddCase, async ({ odd, segment, place }) => {
      const caller = route.includes(':workspaceId') ? workspace.owner : await newPerson();
      if (method === 'POST')
        await expectNoFault(method, pathWith(sound), caller, jsonWith(body, place, odd));
      if (method === 'GET')
        await expectNoFault(method, `${pathWith(sound)}?state=${segment}`, caller);
      for (const name of Object.keys(parameters)) {
        await expectNoFault(
          method,
          pathWith({ ...sound, [name]: segment }),
          caller,
          JSON.stringify(body),
        );
      }
    }),
    { numRuns: body ? 60 : 10 },
  );
});

test.each(Object.keys(newRows()))(
  'an odd value in any field of a %s costs only that change',
  async (name) => {
    const { owner, path, rows } = await newWorkspace();
    const { table, values, rowId } = rows[name];
    for (const odd of ODD) {
      const changes = placesIn(values).flatMap((place) =>
        [change(table, 'create', values), change(table, 'update', values, rowId)].map((sound) =>
          jsonWith(sound, ['values', ...place], odd),
        ),
      );
      await expectNoFault(
        'POST',
        `${path}/push`,
        owner,
        jsonWith(pushBody([]), ['changes'], `[${changes.join()}]`),
      );
    }
  },
);
