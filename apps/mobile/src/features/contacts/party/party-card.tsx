import type { Contact } from '@dealbook/domain/contacts/contact';
import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { FactRow } from '../../../ui/fact-row';
import { useAction } from '../../../ui/form/use-action';

export function PartyCard({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation('contacts');
  const { id, phone } = contact;
  return (
    <Card>
      <FactRow label={t('fields.name')} value={contact.firm && contact.name} />
      <FactRow
        label={t('fields.phone')}
        value={phone ? formatNonBreakingPhone(phone) : t('noNumber')}
      />
      <FactRow label={t('fields.addressLine')} value={contact.addressLine} />
      <FactRow label={t('fields.taxId')} value={contact.taxId} />
      <FactRow label={t('fields.notes')} value={contact.notes} />
      {phone ? (
        <WaysToReach phone={phone} />
      ) : (
        <Button
          variant="secondary"
          icon={Phone}
          label={t('party.addNumber')}
          onPress={() => router.push(`/contacts/${id}/edit`)}
        />
      )}
    </Card>
  );
}

function WaysToReach({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation('contacts');
  const { dialler, whatsApp } = useServices();
  const call = useAction(() => dialler.call(phone));
  // A link, since WhatsApp refuses a share that has no text.
  const chat = useAction(() => whatsApp.sendByLink({ phone, text: '' }), {
    explain: () => t('party.noWhatsApp'),
  });
  return (
    <Columns minWidth={120}>
      <Button variant="secondary" icon={Phone} label={t('party.call')} onPress={call.run} />
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={t('party.whatsApp')}
        onPress={chat.run}
      />
    </Columns>
  );
}
