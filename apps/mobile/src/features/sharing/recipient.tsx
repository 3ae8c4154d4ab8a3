import { partyName, type Contact } from '@dealbook/domain/contacts/contact';
import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export function Recipient({ contact }: { contact: Contact | null }): ReactNode {
  const { t } = useTranslation('sharing');
  const withoutNumber = t(contact ? 'preview.noNumber' : 'preview.pickChat');
  return (
    <Stack grow>
      <Text variant="heading">
        {contact ? t('preview.to', { name: partyName(contact) }) : t('preview.general')}
      </Text>
      <Text variant="caption" color="muted">
        {contact?.phone ? formatNonBreakingPhone(contact.phone) : withoutNumber}
      </Text>
    </Stack>
  );
}
