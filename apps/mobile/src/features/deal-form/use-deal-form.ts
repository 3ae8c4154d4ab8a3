import { dealFormSchema, type DealEntry, type TypedDeal } from '@dealbook/domain/deals/deal-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useBook } from '../session/book-context';

export type DealFormApi = UseFormReturn<TypedDeal, unknown, DealEntry>;

/** What each section of the form takes. */
export interface SectionProps {
  form: DealFormApi;
}

/** For a value that the form puts in on the user's behalf. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

/** Each is right or wrong by other fields too: 25.35 is a quantity of tonnes, but not of bags. */
const DEPENDENT_FIELDS = ['quantity', 'rate'] as const;

export function useDealRules(): ReturnType<typeof dealFormSchema> {
  const book = useBook();
  const { ownerRole } = book.membership.workspace;
  const today = book.today();
  return useMemo(() => dealFormSchema(ownerRole, today), [ownerRole, today]);
}

export function useDealForm(defaultValues: TypedDeal): DealFormApi {
  const form = useForm({ defaultValues, resolver: zodResolver(useDealRules()), mode: 'onTouched' });
  useEffect(
    () =>
      form.subscribe({
        name: ['quantity', 'quantityUnit', 'unitWeight', 'rateUnit'],
        formState: { values: true },
        callback: () => {
          void form.trigger(DEPENDENT_FIELDS.filter((name) => form.getFieldState(name).isTouched));
        },
      }),
    [form],
  );
  return form;
}
