function switchSignal(world, phone) {
  phone.network.online = !phone.network.online;
  if (!phone.network.online) world.dropSockets(phone);
}

async function restart(world, phone) {
  phone.kill();
  world.dropSockets(phone);
  await phone.launch();
}

export async function deliverLatePush(world) {
  const [deliver] = world.late.splice(world.chance.between(0, world.late.length - 1), 1);
  await deliver?.();
}

async function signInOnAnotherPhone(world, { email }) {
  if (world.phones.length < 5) await world.addPhone(email);
}

async function removeStaff(world, phone) {
  const { owner } = world;
  if (phone.email === owner.email || !owner.network.online) return;
  const { id } = await world.server.db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', phone.book.scope.userId)
    .executeTakeFirst();
  const [{ status }] = await world.finish(
    Promise.allSettled([owner.client.removeMember(owner.book.scope, id)]),
  );
  if (status === 'rejected') return;
  world.removed.add(phone.email);
  for (const other of world.phones) if (other.email === phone.email) world.dropSockets(other);
}

/** What befalls a phone, with how often. */
export const mishaps = [
  [6, switchSignal],
  [2, restart],
  [2, deliverLatePush],
  [2, signInOnAnotherPhone],
  [1, (world, phone) => world.chance.happens(0.4) && removeStaff(world, phone)],
];
