import { randomUUID } from 'node:crypto';
import { MAX_REMARK_LENGTH, responsesTable } from '@dealbook/domain/sending/response';
import { newRow } from '@dealbook/domain/sync/synced-table';
import { requiredText } from '@dealbook/domain/text/fields';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { withLockedBook } from '../sync/locked-book';
import { openLink, type Link } from './links';

// A browser counts a line break as one character and posts it as two.
const remarkSchema = z
  .string()
  .transform((text) => text.replaceAll('\r\n', '\n'))
  .pipe(requiredText(MAX_REMARK_LENGTH));

export const answerSchema = z.discriminatedUnion('answer', [
  z.object({ answer: z.literal('confirmed') }),
  z.object({ answer: z.literal('disputed'), remark: remarkSchema }),
]);

/** Judges the link inside the lock, so that an answer never lands on terms that just changed. */
export async function recordAnswer(
  context: ServerContext,
  link: Link,
  given: z.infer<typeof answerSchema>,
): Promise<void> {
  const { answer } = given;
  const remark = answer === 'disputed' ? given.remark : null;
  await withLockedBook(context, link.workspaceId, async (book) => {
    const party = (await openLink(book, link))?.party;
    if (!party || (party.state === answer && party.remark === remark)) return;
    const row = {
      ...newRow(randomUUID(), link.createdBy, context.clock.now()),
      dealId: link.dealId,
      sendId: link.id,
      answer,
      remark,
    };
    await book.save(responsesTable, [{ row, stamps: {} }]);
  });
}
