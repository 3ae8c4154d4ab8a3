import { BRACED, isPlaceholder, placeholdersIn, type PlaceholderValues } from './placeholders';

/** One deal of a message, with the template for the recipient's side of it. */
interface MessagePart {
  body: string;
  values: PlaceholderValues;
  /** Stands above the deal, whatever the template says. */
  notice?: string;
}

interface Sections {
  opening: string;
  terms: string;
  closing: string;
}

/** A line with an empty value goes, and leaves no wider gap than the template had around it. */
function linesWithValues(body: string, values: PlaceholderValues): string[] {
  const kept: string[] = [];
  let followsRemoved = false;
  for (const line of body.split(/\r?\n/)) {
    const isRemoved = placeholdersIn(line).some((name) => !values[name]);
    const widensGap = followsRemoved && line.trim() === '' && kept.at(-1)?.trim() === '';
    if (!isRemoved && !widensGap) kept.push(line);
    followsRemoved = isRemoved;
  }
  return kept;
}

/** One pass, so that a value is never scanned for placeholders. Unknown ones stay as typed. */
export function renderTemplate(body: string, values: PlaceholderValues): string {
  return linesWithValues(body, values)
    .join('\n')
    .replace(BRACED, (typed, name: string) => (isPlaceholder(name) ? (values[name] ?? '') : typed))
    .trim();
}

function isAboutDeal(paragraph: string): boolean {
  return placeholdersIn(paragraph).some((name) => name !== 'business');
}

function sectionsOf(body: string): Sections {
  const paragraphs = body.split(/\r?\n\s*\n/);
  const first = Math.max(0, paragraphs.findIndex(isAboutDeal));
  const rest = paragraphs.slice(first);
  return {
    opening: paragraphs.slice(0, first).join('\n\n'),
    terms: rest.filter(isAboutDeal).join('\n'),
    closing: rest.filter((paragraph) => !isAboutDeal(paragraph)).join('\n\n'),
  };
}

function renderPart({ body, values, notice }: MessagePart): string {
  return [notice, renderTemplate(body, values)].filter(Boolean).join('\n');
}

/** For several deals, the paragraphs about a deal repeat; a heading or a signature comes once. */
export function renderMessage(parts: readonly MessagePart[]): string {
  const [only] = parts;
  if (only && parts.length === 1) return renderPart(only);

  const termsByOpening = new Map<string, string[]>();
  const closings = new Set<string>();
  for (const { body, values, notice } of parts) {
    const { opening, terms, closing } = sectionsOf(body);
    const heading = renderTemplate(opening, values);
    const earlier = termsByOpening.get(heading) ?? [];
    termsByOpening.set(heading, [...earlier, renderPart({ body: terms, values, notice })]);
    closings.add(renderTemplate(closing, values));
  }
  return [...[...termsByOpening].flat(2), ...closings].filter(Boolean).join('\n\n');
}
