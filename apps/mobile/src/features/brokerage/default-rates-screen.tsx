import { setDefaultRates } from '@dealbook/book/brokerage/present-rates';
import { readProfile } from '@dealbook/book/workspace/profile';
import { formatBrokerageRate } from '@dealbook/domain/brokerage/rate-words';
import { typedRates, typedRatesSchema } from '@dealbook/domain/brokerage/typed-rates';
import { may } from '@dealbook/domain/sync/synced-table';
import { profilesTable, type Profile } from '@dealbook/domain/workspaces/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { useAction } from '../../ui/form/use-action';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useToast } from '../../ui/overlays/use-toast';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { RateField } from './rate-field';
import { useBrokerageSlots } from './use-brokerage-slots';

const formSchema = z.object({ brokerage: typedRatesSchema });

export function DefaultRatesScreen(): ReactNode {
  const { t } = useTranslation('brokerage');
  const { role } = useBook().membership;
  const query = useBookQuery(['profile'], readProfile);
  if (!query.data) {
    return (
      <UnreadScreen
        title={t('title')}
        back="/settings"
        query={query}
        missing={t('defaults.missing')}
      />
    );
  }
  const Rates = may(role, 'update', profilesTable) ? RatesForm : RatesToRead;
  return <Rates profile={query.data} />;
}

function RatesForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['brokerage', 'common']);
  const book = useBook();
  const toast = useToast();
  const slots = useBrokerageSlots();
  const [shown] = useState(profile);
  const form = useForm({
    defaultValues: { brokerage: typedRates(shown.brokerage) },
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useAction(() =>
    form.handleSubmit(async ({ brokerage }) => {
      await setDefaultRates(book, shown, brokerage);
      toast({ message: t('defaults.saved') });
      leave(() => goBack('/settings'));
    })(),
  );
  return (
    <Screen
      title={t('title')}
      back="/settings"
      footer={<Button label={t('common:save')} busy={save.busy} onPress={save.run} />}
    >
      <Text color="muted">{t('defaults.intro')}</Text>
      <FormProvider {...form}>
        {slots.map(({ side, payer }) => (
          <RateField key={side} side={side} label={t(`pays.${payer}`)} />
        ))}
      </FormProvider>
      <Banner tone="neutral" message={t('defaults.exceptions')} />
    </Screen>
  );
}

function RatesToRead({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('brokerage');
  const language = useLanguage();
  const slots = useBrokerageSlots();
  return (
    <Screen title={t('title')} back="/settings">
      <Card>
        {slots.map(({ side, payer }) => {
          const rate = profile.brokerage[side];
          const value = rate ? formatBrokerageRate(rate, null, language) : t('noRate');
          return <FactRow key={side} label={t(`pays.${payer}`)} value={value} />;
        })}
      </Card>
      <Banner tone="neutral" message={t('defaults.ownerOnly')} />
    </Screen>
  );
}
