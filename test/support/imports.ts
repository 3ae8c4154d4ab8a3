import { commitImport } from '@dealbook/book/import/commit-import';
import { planImport } from '@dealbook/book/import/plan-import';
import { openImport } from '@dealbook/domain/import/open-import';

export const unwatched = async () => {};

export async function previewFile(book, kind, content, answers = {}) {
  const bytes = Buffer.from(content);
  const file = { size: bytes.length, bytes: async () => bytes };
  const { layout } = await openImport(
    { file, kind },
    book.membership.workspace.ownerRole,
    unwatched,
  );
  return planImport(book, layout, answers, unwatched);
}

export async function importFile(book, kind, content, answers = {}) {
  const plan = await previewFile(book, kind, content, answers);
  await commitImport(book, plan, unwatched);
  return plan;
}
