import type { Book } from '@dealbook/book/book';
import type { ExportFile } from '@dealbook/book/export/export-file';
import type { Progress } from '@dealbook/domain/sheets/progress';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { useAction, type Action } from '../../ui/form/use-action';
import { useBook } from '../session/book-context';
import { useProgress } from '../../services/use-progress';

/** Writes a file and hands it to the share sheet. `write` returns null to cancel. */
export function useExport(
  write: (book: Book, progress: Progress) => Promise<ExportFile | null>,
): Action<[]> & { done: number } {
  const { t } = useTranslation('export');
  const book = useBook();
  const { files } = useServices();
  const { done, begin } = useProgress();
  const action = useAction(
    async () => {
      const file = await write(book, begin());
      if (file) await files.share(file);
    },
    { explain: () => t('failed') },
  );
  return { ...action, done };
}
