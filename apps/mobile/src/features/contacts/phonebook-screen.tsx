import { addPeople } from '@dealbook/book/contacts/change-contact';
import { listingKey, type Person } from '@dealbook/domain/contacts/phonebook';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { MultiChoiceChips } from '../../ui/fields/choice-chips';
import { useAction } from '../../ui/form/use-action';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useToast } from '../../ui/overlays/use-toast';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { useBook } from '../session/book-context';
import { PhonebookList } from './phonebook-list';
import { useCategoryOptions } from './use-category-options';

export function PhonebookScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const { phonebook } = useServices();
  const book = useBook();
  const toast = useToast();
  const options = useCategoryOptions();
  const [ticked, setTicked] = useState<ReadonlyMap<string, Person>>(new Map());
  const [categories, setCategories] = useState<TradeRole[]>([]);
  const leave = useLeaveGuard(ticked.size > 0);
  const add = useAction(async () => {
    const ids = await addPeople(book, [...ticked.values()], categories);
    toast({ message: t('phonebook.added', { count: ids.length }) });
    leave(() => goBack('/contacts'));
  });

  function toggle(person: Person): void {
    const next = new Map(ticked);
    if (!next.delete(listingKey(person))) next.set(listingKey(person), person);
    setTicked(next);
  }

  if (!phonebook) return <Redirect href="/contacts" />;
  const hasCategory = categories.length > 0;
  const footer = ticked.size > 0 && (
    <>
      <MultiChoiceChips
        label={t('phonebook.addAs')}
        options={options}
        value={categories}
        onChange={setCategories}
      />
      <Button
        label={
          hasCategory ? t('phonebook.add', { count: ticked.size }) : t('phonebook.chooseCategory')
        }
        disabled={!hasCategory}
        busy={add.busy}
        onPress={add.run}
      />
    </>
  );
  return (
    <Screen title={t('phonebook.title')} back="/contacts" body="fixed" footer={footer}>
      <PhonebookList
        ticked={ticked}
        onPick={toggle}
        onNewContact={() => router.replace('/contacts/new')}
      />
    </Screen>
  );
}
