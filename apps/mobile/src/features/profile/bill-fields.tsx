import type { TypedProfile } from '@dealbook/domain/workspaces/profile-form';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Folded } from '../../ui/form/folded';
import { FormTextField, FormToggle } from '../../ui/form/form-fields';
import { SectionHeader } from '../../ui/section-header';

/** Only brokerage bills need these, so they stay folded away until they are wanted. */
export function BillFields(): ReactNode {
  const { t } = useTranslation('profile');
  const { control, getValues } = useFormContext<TypedProfile>();
  const filled = getValues(['gstRegistered', 'bankDetails', 'upiId']).some(Boolean);
  return (
    <Folded label={t('bills.add')} filled={filled}>
      {() => (
        <>
          <SectionHeader title={t('bills.title')} />
          <FormToggle
            control={control}
            name="gstRegistered"
            label={t('bills.gstRegistered')}
            hint={t('bills.gstHint')}
          />
          <FormTextField
            control={control}
            name="bankDetails"
            label={t('bills.bankDetails')}
            hint={t('bills.bankHint')}
            multiline
            lines={2}
          />
          <FormTextField
            control={control}
            name="upiId"
            label={t('bills.upiId')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </Folded>
  );
}
