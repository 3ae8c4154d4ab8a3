import { itemHistory } from '@dealbook/book/entry/item-history';
import { unitsFollowing } from '@dealbook/domain/deals/next-deal';
import { nameKey } from '@dealbook/domain/text/name-key';
import { useRef, type ReactNode } from 'react';
import { useProblems } from '../../i18n/use-problems';
import { leadsTo } from '../../ui/form/leads-to';
import { useToast } from '../../ui/overlays/use-toast';
import { useBook } from '../session/book-context';
import { DeskPair } from './desk-pair';
import { SuggestingField } from './suggesting-field';
import { AS_IF_TYPED } from './use-deal-form';
import { useItemHistory, useSuggestions, type ItemProps } from './use-suggestions';

export function ItemSection({ form, editedId }: ItemProps): ReactNode {
  const book = useBook();
  const toast = useToast();
  const problems = useProblems();
  const suggestions = useSuggestions();
  const history = useItemHistory({ form, editedId });
  const settled = useRef(nameKey(form.getValues('item')));

  /** Not at each keystroke: "Chana" is on the way to "Chana dal". */
  async function fillUnits(): Promise<void> {
    const before = { ...form.getValues() };
    if (settled.current === nameKey(before.item)) return;
    settled.current = nameKey(before.item);
    const [last] = (await itemHistory(book, before.item, editedId)).deals;
    if (!last) return;
    const units = unitsFollowing(last, before);
    for (const name of ['quantityUnit', 'unitWeight', 'rateUnit'] as const) {
      if (form.getValues(name) === before[name]) form.setValue(name, units[name], AS_IF_TYPED);
    }
  }

  function settle(): void {
    fillUnits().catch((error: unknown) =>
      toast({ message: problems.ofError(error), tone: 'danger' }),
    );
  }

  function goToQuantity(): void {
    settle();
    if (form.getValues('quantity') === '') form.setFocus('quantity');
  }

  return (
    <DeskPair>
      <SuggestingField
        form={form}
        name="item"
        suggestions={suggestions?.item}
        onBlur={settle}
        onTaken={goToQuantity}
        {...leadsTo(form, 'quality')}
      />
      <SuggestingField
        form={form}
        name="quality"
        suggestions={history?.qualities}
        onTaken={goToQuantity}
        {...leadsTo(form, 'quantity')}
      />
    </DeskPair>
  );
}
