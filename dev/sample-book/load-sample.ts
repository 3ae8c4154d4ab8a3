import type { Book } from '@dealbook/book/book';
import { confirmLink } from '@dealbook/domain/sending/link-path';
import { httpDevice, signInByCode } from '../http-device';
import { nodeClock } from '../node-clock';
import type { Stack } from '../stack/stack';
import { SAMPLE_EMAILS } from './emails';
import { writeSampleBook, type SampleSite } from './sample-book';
import type { SampleSize } from './sittings';

const ANSWERED_MESSAGES = 9;
const DISPUTE = { answer: 'disputed', remark: 'We agreed on 30 days to pay.' };

/** The parties of the latest deals answer on their links, as from a browser. One disputes. */
async function answerLinks({ db }: Book, serverUrl: string): Promise<void> {
  const sends = await db
    .selectFrom('sends')
    .innerJoin('deals', 'deals.id', 'sends.dealId')
    .select('sends.token')
    .where('deals.status', 'in', ['open', 'confirmed'])
    .where('deals.needsSending', '=', 0)
    .orderBy('sends.version', 'desc')
    .limit(ANSWERED_MESSAGES)
    .execute();
  for (const [index, token] of sends.flatMap((send) => send.token ?? []).entries()) {
    const body = new URLSearchParams(index === 0 ? DISPUTE : { answer: 'confirmed' });
    const page = await fetch(confirmLink(serverUrl, token), { method: 'POST', body });
    if (!page.ok) throw new Error(`A confirmation link answered ${page.status}`);
  }
}

function siteOn({ url: serverUrl, mail }: Stack): SampleSite {
  return {
    serverUrl,
    signIn: (email) =>
      signInByCode(httpDevice(serverUrl, nodeClock), email, () => mail.latestCode(email)?.code),
  };
}

/**
 * Writes the sample book through the server's own API, unless the database has any account.
 * Returns whether the sample's owner is there to sign in as.
 */
export async function loadSampleIfEmpty(stack: Stack, sample: SampleSize): Promise<boolean> {
  const users = stack.server.db.selectFrom('users').select('id').limit(1);
  if (!(await users.executeTakeFirst())) {
    await writeSampleBook(siteOn(stack), sample, (book) => answerLinks(book, stack.url));
  }
  return (await users.where('email', '=', SAMPLE_EMAILS.owner).executeTakeFirst()) !== undefined;
}
