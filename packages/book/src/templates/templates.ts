import { defaultBody } from '@dealbook/domain/templates/default-body';
import type { Business } from '@dealbook/domain/templates/placeholders';
import {
  templateKinds,
  templatesTable,
  type Template,
  type TemplateKind,
} from '@dealbook/domain/templates/template';
import type { Book } from '../book';
import { readRows } from '../store/read-rows';
import { readProfile } from '../workspace/profile';

/** All that a message needs beside its deals. */
interface Stationery {
  business: Business;
  templates: Template[];
}

/** Null only until the first page of a restore has arrived. */
export async function readStationery(book: Book): Promise<Stationery | null> {
  const business = await readProfile(book);
  const templates = await readRows(book.db, templatesTable, templateKinds, 'kind');
  return business && { business, templates };
}

export function bodyFor({ business, templates }: Stationery, kind: TemplateKind): string {
  const own = templates.find((template) => template.kind === kind)?.body;
  return own ?? defaultBody(kind, business.messageLanguage);
}

/** The default's text is saved as no body, so that it goes on following the message language. */
export function saveTemplate(book: Book, shown: Template, text: string): Promise<void> {
  return book.write(async (writer) => {
    const profile = await readProfile(writer);
    const isDefault = profile && text.trim() === defaultBody(shown.kind, profile.messageLanguage);
    await writer.update(templatesTable, shown, { body: isDefault ? null : text });
  });
}
