import { expect, test } from 'vitest';
import { z } from 'zod';
import { createHttp } from './http';

function callWith(fetch) {
  const timers = new Set<{ ms: number; task: () => void }>();
  const after = (ms, task) => {
    const timer = { ms, task };
    timers.add(timer);
    return () => void timers.delete(timer);
  };
  const http = createHttp({
    serverUrl: 'https://deals.test/',
    fetch,
    clock: { now: () => 0, after },
  });
  return { timers, reply: http({ method: 'GET', path: '/v1/n', reply: z.object({ n: z.int() }) }) };
}

test('names the format, parses the reply and leaves no timer behind', async () => {
  const sent = [];
  const { reply, timers } = callWith(async (url, { headers }) => {
    sent.push(url, headers);
    return new Response('{"n":1}');
  });
  expect(await reply).toEqual({ n: 1 });
  expect(sent).toEqual(['https://deals.test/v1/n', { 'dealbook-format': '1' }]);
  expect(timers.size).toBe(0);
});

test.each([
  [200, '<html>Log in to the Wi-Fi</html>', 'unreachable'],
  [401, '<html>Proxy</html>', 'unreachable'],
  [403, '', 'unreachable'],
  [200, '{"portal":true}', 'unreachable'],
  [401, '{"error":"Unauthorized","message":"proxy"}', 'unreachable'],
  [200, '{"error":"member_removed","message":""}', 'unreachable'],
  [403, '{"error":"member_removed","message":""}', 'member_removed'],
])('takes %i %s as %s', async (status, text, code) => {
  const { reply } = callWith(async () => new Response(text, { status }));
  await expect(reply).rejects.toMatchObject({ code });
});

test('takes a network failure as unreachable', async () => {
  const { reply } = callWith(() => Promise.reject(new Error('no route')));
  await expect(reply).rejects.toMatchObject({ code: 'unreachable' });
});

test('gives up after ten seconds on a body that never ends', async () => {
  let signal;
  const { reply, timers } = callWith(async (_url, init) => {
    signal = init.signal;
    return new Response(new ReadableStream());
  });
  await new Promise(setImmediate);
  const [timer] = timers;
  timer.task();
  await expect(reply).rejects.toMatchObject({ code: 'timeout' });
  expect([timer.ms, signal.aborted]).toEqual([10_000, true]);
});
