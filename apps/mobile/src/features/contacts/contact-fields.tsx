import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../ui/columns';
import { FormMultiChoiceChips, FormTextField } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import { SameNumberNotice, type SameNumberProps } from './same-number-notice';
import { useCategoryOptions } from './use-category-options';

/** What every contact is asked for. `onDone` is Enter in the last field. */
export function ContactFields({
  onDone,
  ...props
}: SameNumberProps & { onDone: () => void }): ReactNode {
  const { t } = useTranslation('contacts');
  const categories = useCategoryOptions();
  const { form, editedId } = props;
  const { control } = form;
  const properName = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <FormTextField
        {...properName}
        name="name"
        label={t('fields.name')}
        autoFocus={!editedId}
        {...leadsTo(form, 'phone')}
      />
      <FormMultiChoiceChips
        control={control}
        name="categories"
        label={t('fields.categories')}
        options={categories}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        {...leadsTo(form, 'firm')}
      />
      <SameNumberNotice {...props} />
      <Columns minWidth={220}>
        <FormTextField
          {...properName}
          name="firm"
          label={t('fields.firm')}
          {...leadsTo(form, 'city')}
        />
        <FormTextField
          {...properName}
          name="city"
          label={t('fields.city')}
          enterKeyHint="done"
          onSubmitEditing={() => onDone()}
        />
      </Columns>
    </>
  );
}
