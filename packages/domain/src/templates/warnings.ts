import { bracedNames, isPlaceholder, placeholdersIn, type Placeholder } from './placeholders';

const OPTIONAL: readonly Placeholder[] = [
  'quality',
  'bagKg',
  'total',
  'delivery',
  'payment',
  'broker',
  'notes',
  'confirmLink',
];

interface TemplateWarning {
  /** `sharesLine`: when this value is empty, it takes another out of the message with it. */
  kind: 'unknown' | 'sharesLine';
  name: string;
}

function optionalInCompany(line: string): Placeholder[] {
  const names = [...new Set(placeholdersIn(line))];
  return names.length > 1 ? names.filter((name) => OPTIONAL.includes(name)) : [];
}

export function templateWarnings(body: string): TemplateWarning[] {
  const unknown = new Set(bracedNames(body).filter((name) => !isPlaceholder(name)));
  const sharing = new Set(body.split('\n').flatMap(optionalInCompany));
  return [
    ...[...unknown].map((name) => ({ kind: 'unknown' as const, name })),
    ...[...sharing].map((name) => ({ kind: 'sharesLine' as const, name })),
  ];
}
