import { nameKey } from '@dealbook/domain/text/name-key';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { TextField } from '../../ui/fields/text-field';
import { useAction } from '../../ui/form/use-action';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/section-header';
import { AllDataRow } from '../export/all-data-row';
import { useBook } from '../session/book-context';
import { useDeleteMyData } from './use-delete-my-data';

export function DeleteWorkspace(): ReactNode {
  const { t } = useTranslation(['account', 'export']);
  const { name } = useBook().membership.workspace;
  const [typed, setTyped] = useState('');
  const erase = useAction(useDeleteMyData(), { inline: true });
  const footer = (
    <>
      <Banner tone="danger" message={erase.problem} />
      <Button
        variant="danger"
        label={t('deletion.owner.submit')}
        disabled={typed.trim() === '' || nameKey(typed) !== nameKey(name)}
        busy={erase.busy}
        onPress={erase.run}
      />
    </>
  );
  return (
    <Screen title={t('deletion.title')} back="/settings/account" footer={footer}>
      <Banner
        tone="warning"
        title={t('deletion.final')}
        message={t('deletion.owner.effect', { name })}
      />
      <SectionHeader title={t('deletion.owner.keepCopy')} />
      <RowsCard>
        <AllDataRow />
        <ListRow
          icon={Download}
          title={t('export:title')}
          subtitle={t('deletion.owner.exportSummary')}
          onPress={() => router.push('/export')}
        />
      </RowsCard>
      <SectionHeader title={t('deletion.owner.confirm')} />
      <TextField
        label={t('deletion.owner.name')}
        hint={t('deletion.owner.nameHint', { name })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Screen>
  );
}
