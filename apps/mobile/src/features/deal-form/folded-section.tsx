import { hasTypedRate } from '@dealbook/domain/brokerage/typed-rates';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form/form-fields';
import { Row } from '../../ui/layout';
import { DealRateFields } from '../brokerage/deal-rate-fields';
import type { SectionProps } from './use-deal-form';

/** What most deals do without. */
export function FoldedSection({ form, editedId }: SectionProps & { editedId?: string }): ReactNode {
  const { t } = useTranslation('dealForm');
  const [wasFilled] = useState(
    () => Boolean(form.getValues('notes')) || hasTypedRate(form.getValues('brokerage')),
  );
  const [asked, setAsked] = useState(false);
  if (!wasFilled && !asked) {
    return (
      <Row>
        <Button variant="text" icon={Plus} label={t('addNotes')} onPress={() => setAsked(true)} />
      </Row>
    );
  }
  return (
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
  );
}
