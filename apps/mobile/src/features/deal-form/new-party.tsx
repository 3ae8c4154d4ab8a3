import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import type { Action } from '../../ui/form/use-action';
import { Stack } from '../../ui/layout';
import { ContactFields } from '../contacts/contact-fields';
import type { ContactFormApi } from '../contacts/use-contact-form';

interface NewPartyProps {
  form: ContactFormApi;
  save: Action<[]>;
  onChoose: (id: string) => void;
}

export function NewParty({ form, save, onChoose }: NewPartyProps): ReactNode {
  const { t } = useTranslation('contacts');
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack gap="md" paddingX="lg" paddingY="sm">
          <ContactFields form={form} onDone={save.run} onUseExisting={onChoose} />
        </Stack>
      </ScrollView>
      <Divider />
      <Stack paddingX="lg" paddingY="md">
        <Button label={t('saveContact')} busy={save.busy} onPress={save.run} />
      </Stack>
    </>
  );
}
