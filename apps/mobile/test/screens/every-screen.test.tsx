import { expectSound, launch, phoneServices, routeFiles, settle } from './phone-app';
import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SAMPLE_EMAILS } from '../../../../dev/sample-book/emails';
import { standInSite, writeSampleBook } from '../../../../dev/sample-book/sample-book';
import { common } from '../../src/i18n/en/common';

/** Read from the route files, so that no new screen can be left out. */
const ROUTES = routeFiles
  .keys()
  .filter((file) => file.startsWith('./(book)/') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

/** Returns a deal that has deliveries, and a bill. */
async function addSample({ syncClient, serverUrl }) {
  let deal, bill;
  await writeSampleBook(
    standInSite(syncClient, serverUrl),
    { size: 40, seed: 1 },
    async ({ db }) => {
      deal = await db
        .selectFrom('deals')
        .selectAll()
        .where('id', 'in', db.selectFrom('deliveries').select('dealId'))
        .orderBy('dealNo', 'desc')
        .executeTakeFirstOrThrow();
      bill = await db.selectFrom('bills').selectAll().executeTakeFirstOrThrow();
    },
  );
  return { deal, bill };
}

function addressOf(route: string, { deal, bill }) {
  return route
    .replace('/share', `/share?deals=${deal.id}&party=${deal.buyerId}`)
    .replace('/deals/[id]', `/deals/${deal.id}`)
    .replace('/bills/[id]', `/bills/${bill.id}`)
    .replace('/bills/new', `/bills/new?party=${deal.sellerId}`)
    .replace('[kind]', 'buyer')
    .replace('[id]', bill.partyId);
}

it('every screen of the book opens on the sample', async () => {
  const services = phoneServices(SAMPLE_EMAILS.owner);
  const subjects = await addSample(services);
  launch(services);
  await screen.findByText(/#40\b/);

  for (const route of ROUTES) {
    await act(async () => router.navigate(addressOf(route, subjects)));
    await settle();
    expectSound(route);
    expect(screen.queryByText(common.notFound.title)).toBeNull();
    expect(screen.queryByText(common.crash.title)).toBeNull();
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
}, 600_000);
