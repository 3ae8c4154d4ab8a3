import type { ReactNode } from 'react';
import { leadsTo } from '../../ui/form/leads-to';
import { DeskPair } from './desk-pair';
import { SuggestingField } from './suggesting-field';
import type { SectionProps } from './use-deal-form';
import { useSuggestions } from './use-suggestions';

/** `onDone` is Enter in the last field. */
export function TermsSection({ form, onDone }: SectionProps & { onDone: () => void }): ReactNode {
  const suggestions = useSuggestions();
  return (
    <DeskPair>
      <SuggestingField
        form={form}
        name="deliveryTerms"
        suggestions={suggestions?.deliveryTerms}
        {...leadsTo(form, 'paymentTerms')}
      />
      <SuggestingField
        form={form}
        name="paymentTerms"
        suggestions={suggestions?.paymentTerms}
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
    </DeskPair>
  );
}
