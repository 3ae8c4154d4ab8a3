import { afterAll, expect, onTestFinished, test } from 'vitest';
import { manualClock } from '../support/manual-clock';
import { startTestServer } from '../support/test-server';
import { deliverLatePush, mishaps } from './mishaps';
import { expectPromisesKept } from './promises';
import { work } from './work';
import { createWorld } from './world';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 25);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const STEPS = 60;

let clock = manualClock();
const server = await startTestServer({ clock: { now: () => clock.now() } });
afterAll(server.stop);

async function storm(world) {
  const { chance } = world;
  for (let step = 0; step < STEPS; step += 1) {
    const phone = chance.pick(world.phones.filter(({ state }) => state.name === 'open'));
    await chance.weighted([...work, ...mishaps])(world, phone);
    await world.flow(chance.between(0, 8));
    await clock.advance(
      chance.weighted([
        [6, 300],
        [3, 4000],
        [1, 90_000],
      ]),
    );
  }
}

/** The signal is back, and nobody touches a phone. */
async function calm(world) {
  world.calm = true;
  for (const { network } of world.phones) network.online = true;
  await clock.advance(11 * 60_000, world.flow);
  while (world.late.length > 0) await deliverLatePush(world);
  await world.flow();
}

const seeds = Array.from({ length: RUNS }, (_, run) => FIRST_SEED + run);

test.each(seeds)(
  'seed %i: every phone ends level, and no save vanishes unannounced',
  async (seed) => {
    // A day later, the sign-in limits of the run before have lapsed.
    clock = manualClock(clock.now() + 86_400_000);
    server.logs.length = 0;
    const world = await createWorld(server, clock, seed);
    onTestFinished(() => world.phones.forEach((phone) => phone.discard()));
    await storm(world);
    await calm(world);
    expect(world.saves).not.toEqual([]);
    await expectPromisesKept(world);
  },
);
