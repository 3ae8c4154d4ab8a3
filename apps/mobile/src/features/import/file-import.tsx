import type { ImportKind } from '@dealbook/domain/import/fields';
import { openImport } from '@dealbook/domain/import/open-import';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../services/services';
import { SelectField } from '../../ui/fields/select-field';
import { useBook } from '../session/book-context';
import { fileReason } from './reasons';
import { ReviewScreen } from './review-screen';
import { useLongRead } from './use-long-read';
import { WorkingScreen } from './working-screen';

interface FileImportProps {
  file: PickedFile;
  kind: ImportKind;
  renderFailure: (failure: { title: string; message: string }) => ReactNode;
  onClose: () => void;
}

export function FileImport({ file, kind, renderFailure, onClose }: FileImportProps): ReactNode {
  const { t } = useTranslation('import');
  const { ownerRole } = useBook().membership.workspace;
  const [sheetName, setSheetName] = useState<string>();
  const { data, error, busy, done } = useLongRead([kind, sheetName], (progress) =>
    openImport({ file, kind, sheetName }, ownerRole, progress),
  );
  const header = { title: t(`titles.${kind}`), subtitle: file.name, back: onClose };

  if (error) {
    return renderFailure({
      title: t('fault.title', { name: file.name }),
      message: fileReason(t, error),
    });
  }
  if (busy || !data)
    return <WorkingScreen header={header} step="reading" done={done} onStop={onClose} />;
  const sheetField = data.sheetNames.length > 1 && (
    <SelectField
      label={t('sheet')}
      hint={t('sheetHint')}
      options={data.sheetNames.map((name) => ({ value: name, label: name }))}
      value={data.sheetName}
      onChange={setSheetName}
    />
  );
  return (
    <ReviewScreen header={header} layout={data.layout} sheetField={sheetField} onClose={onClose} />
  );
}
