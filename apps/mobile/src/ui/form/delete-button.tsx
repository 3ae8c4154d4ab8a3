import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../icon-button';
import { useConfirm } from '../overlays/use-confirm';
import { useAction } from './use-action';

interface DeleteButtonProps {
  label: string;
  /** Of the question that is asked first. */
  title: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** Deletes what a form is editing, from its header. */
export function DeleteButton({ label, onDelete, ...question }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useAction(async () => {
    if (await confirm({ ...question, confirmLabel: t('delete'), danger: true })) await onDelete();
  });
  return <IconButton icon={Trash} color="danger" label={label} onPress={remove.run} />;
}
