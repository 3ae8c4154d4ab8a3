import { importKinds } from '@dealbook/domain/import/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useAction } from '../../ui/form/use-action';
import { Screen } from '../../ui/screen/screen';
import { useSyncStatus } from '../session/book-context';
import { AfterRestore } from '../sync/after-restore';
import { FileImport } from './file-import';
import { StartScreen } from './start-screen';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('import');
  const { files } = useServices();
  const { restore } = useSyncStatus();
  const params = useLocalSearchParams();
  const kind = importKinds.find((known) => known === params.kind) ?? 'deals';
  const [picked, setPicked] = useState<{ file: PickedFile; turn: number } | null>(null);
  const pick = useAction(
    async () => {
      const file = await files.pick();
      if (file) setPicked((last) => ({ file, turn: (last?.turn ?? 0) + 1 }));
    },
    { explain: () => t('fault.unopened') },
  );

  function start(failure?: { title: string; message: string }): ReactNode {
    return (
      <StartScreen
        kind={kind}
        onKind={(chosen) => router.setParams({ kind: chosen })}
        pick={pick}
        failure={failure}
      />
    );
  }

  // Part of a book cannot tell what is already there.
  if (restore) {
    return (
      <Screen title={t('title')} back="/settings">
        <AfterRestore>{null}</AfterRestore>
      </Screen>
    );
  }
  if (!picked) return start();
  return (
    <FileImport
      key={picked.turn}
      file={picked.file}
      kind={kind}
      renderFailure={start}
      onClose={() => setPicked(null)}
    />
  );
}
