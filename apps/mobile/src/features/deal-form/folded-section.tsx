import { hasTypedRate } from '@dealbook/domain/brokerage/typed-rates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Folded } from '../../ui/form/folded';
import { FormTextField } from '../../ui/form/form-fields';
import { DealRateFields } from '../brokerage/deal-rate-fields';
import type { SectionProps } from './use-deal-form';

/** What most deals do without. */
export function FoldedSection({ form, editedId }: SectionProps & { editedId?: string }): ReactNode {
  const { t } = useTranslation('dealForm');
  const filled = Boolean(form.getValues('notes')) || hasTypedRate(form.getValues('brokerage'));
  return (
    <Folded label={t('addNotes')} filled={filled}>
      {(asked) => (
        <>
          <FormTextField
            control={form.control}
            name="notes"
            label={t('fields.notes')}
            multiline
            lines={2}
            autoFocus={asked}
          />
          <DealRateFields form={form} isEdit={editedId !== undefined} />
        </>
      )}
    </Folded>
  );
}
