import type { Contact } from '@dealbook/domain/contacts/contact';
import { sidesOpenTo } from '@dealbook/domain/deals/next-deal';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../ui/floating-button';
import { OptionSheet } from '../../../ui/overlays/option-sheet';
import { useBook } from '../../session/book-context';

/** It asks for the side only of a party that both buys and sells. */
export function StartDeal({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation('contacts');
  const sides = sidesOpenTo(contact, useBook().membership.workspace.ownerRole);
  const [asking, setAsking] = useState(false);
  const form = `/deals/new?contact=${contact.id}`;
  return (
    <>
      <FloatingButton
        icon={Plus}
        label={t('party.newDeal')}
        onPress={() => (sides.length > 1 ? setAsking(true) : router.push(form))}
      />
      <OptionSheet
        open={asking}
        title={t('party.newDeal')}
        options={sides.map((value) => ({ value, label: t(`party.dealAs.${value}`) }))}
        onChoose={(side) => router.push(`${form}&side=${side}`)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
