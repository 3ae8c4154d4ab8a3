import type { Problem } from '@dealbook/domain/import/read-rows';
import { UnreadableFile } from '@dealbook/domain/sheets/sheet';
import type { TFunction } from 'i18next';

const LONGEST_QUOTE = 40;

export function shortened(cell: string): string {
  return cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell;
}

/** `reason` is the words for the problem's own message. */
export function rowReason(
  t: TFunction<'import'>,
  { field, value }: Problem,
  reason: string,
): string {
  if (field === null) return reason;
  return t(value === '' ? 'preview.emptyCell' : 'preview.cell', {
    field: t(`field.${field}`),
    value: shortened(value),
    reason,
  });
}

export function fileReason(t: TFunction<'import'>, error: unknown): string {
  if (!(error instanceof UnreadableFile)) return t('fault.unopened');
  return t(`fault.${error.fault}`, { line: error.line ?? 0 });
}
