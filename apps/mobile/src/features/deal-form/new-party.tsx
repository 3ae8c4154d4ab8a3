import { addContact } from '@dealbook/book/contacts/change-contact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { useAction } from '../../ui/form/use-action';
import { Stack } from '../../ui/layout';
import { ContactFields } from '../contacts/contact-fields';
import type { ContactFormApi } from '../contacts/use-contact-form';
import { useBook } from '../session/book-context';

interface NewPartyProps {
  form: ContactFormApi;
  onChoose: (id: string) => void;
}

export function NewParty({ form, onChoose }: NewPartyProps): ReactNode {
  const { t } = useTranslation('contacts');
  const book = useBook();
  const save = useAction(() =>
    form.handleSubmit(async (entry) => onChoose(await addContact(book, entry)))(),
  );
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
