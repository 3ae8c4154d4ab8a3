import { deleteContact, setArchived } from '@dealbook/book/contacts/change-contact';
import { tieOf, type ContactTie } from '@dealbook/book/contacts/find-contacts';
import { partyName, type Contact } from '@dealbook/domain/contacts/contact';
import Archive from 'lucide-react-native/icons/archive';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { useAction, type Action } from '../../../ui/form/use-action';
import { IconButton } from '../../../ui/icon-button';
import { OptionSheet } from '../../../ui/overlays/option-sheet';
import { useConfirm } from '../../../ui/overlays/use-confirm';
import { useToast } from '../../../ui/overlays/use-toast';
import { goBack } from '../../../ui/screen/go-back';
import { useBook } from '../../session/book-context';

function useArchiveToggle(contact: Contact): Action<[]> {
  const book = useBook();
  return useAction(() => setArchived(book, contact, !contact.archived));
}

function useDeletion(contact: Contact): Action<[]> {
  const { t } = useTranslation(['contacts', 'common']);
  const book = useBook();
  const confirm = useConfirm();
  const toast = useToast();
  const name = partyName(contact);

  async function offerArchive(tie: ContactTie): Promise<void> {
    if (contact.archived) {
      toast({ message: t(`remove.blockedArchived.${tie}`, { name }) });
      return;
    }
    const title = t('remove.blockedTitle', { name });
    const message = t(`remove.blocked.${tie}`);
    if (await confirm({ title, message, confirmLabel: t('archive.action') })) {
      await setArchived(book, contact, true);
    }
  }

  return useAction(async () => {
    const tie = await tieOf(book, contact.id);
    if (tie) return offerArchive(tie);
    const question = { title: t('remove.title', { name }), message: t('remove.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), danger: true }))) return;
    // A deal with it may have arrived while the question was open.
    const outcome = await deleteContact(book, contact);
    if (outcome !== 'deleted') return offerArchive(outcome);
    toast({ message: t('remove.done', { name }) });
    goBack('/contacts');
  });
}

export function PartyMenu({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const [open, setOpen] = useState(false);
  const actions = { archive: useArchiveToggle(contact), delete: useDeletion(contact) };
  const archiving = contact.archived
    ? { label: t('archive.undo') }
    : { label: t('archive.action'), hint: t('archive.hint') };
  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('common:more')} onPress={() => setOpen(true)} />
      <OptionSheet<keyof typeof actions>
        open={open}
        title={partyName(contact)}
        options={[
          { value: 'archive', icon: Archive, ...archiving },
          { value: 'delete', icon: Trash, label: t('common:delete'), danger: true },
        ]}
        onChoose={(action) => actions[action].run()}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function ArchivedNotice({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation('contacts');
  const action = { label: t('archive.undo'), onPress: useArchiveToggle(contact).run };
  return (
    contact.archived && (
      <Banner tone="neutral" icon={Archive} message={t('archive.notice')} action={action} />
    )
  );
}
