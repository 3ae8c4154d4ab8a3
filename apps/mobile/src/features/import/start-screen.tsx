import { importKinds, type ImportKind } from '@dealbook/domain/import/fields';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { Segmented } from '../../ui/fields/segmented';
import type { Action } from '../../ui/form/use-action';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';

interface StartScreenProps {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
  pick: Action<[]>;
  /** Why the last file was refused. */
  failure?: { title: string; message: string };
}

export function StartScreen({ kind, onKind, pick, failure }: StartScreenProps): ReactNode {
  const { t } = useTranslation('import');
  const kinds = importKinds.map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <Screen
      title={t('title')}
      back="/settings"
      toolbar={<Segmented label={t('kind.label')} options={kinds} value={kind} onChange={onKind} />}
      footer={
        <Button label={t('start.choose')} icon={FileUp} busy={pick.busy} onPress={pick.run} />
      }
    >
      {failure && <Banner tone="danger" {...failure} />}
      <Stack gap="xs" paddingY="sm">
        <Text variant="title">{t(`start.${kind}.title`)}</Text>
        <Text color="muted">{t(`start.${kind}.message`)}</Text>
      </Stack>
      <RowsCard>
        <ListRow icon={Table} title={t('start.asKept')} subtitle={t('start.asKeptHint')} />
        <ListRow icon={Eye} title={t('start.preview')} subtitle={t('start.previewHint')} />
        <ListRow icon={CopyCheck} title={t('start.once')} subtitle={t('start.onceHint')} />
      </RowsCard>
    </Screen>
  );
}
