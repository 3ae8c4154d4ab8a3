import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useAction } from '../../ui/form/use-action';
import { IconTile } from '../../ui/icon-tile';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useToast } from '../../ui/overlays/use-toast';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useSession, useSessionState } from './session-context';
import { unsentDealText } from './unsent-deal-text';

export function RemovedScreen(): ReactNode {
  const { t } = useTranslation('session');
  const dates = useDates();
  const language = useLanguage();
  const state = useSessionState();
  if (state.name !== 'removed') return null;

  const { reason, unsentDeals } = state.removal;
  const texts = unsentDeals.map((deal) =>
    unsentDealText(deal, dates.full(deal.dealDate), t, language),
  );
  return (
    <Screen title={t(`${reason}.title`)} width="narrow" footer={<WaysOn texts={texts} />}>
      <Card gap="md">
        <IconTile icon={Lock} tone="warning" size={56} />
        <Text>{t(`${reason}.message`, { name: state.membership.workspace.name })}</Text>
        <Text color="muted">{t('whatNext')}</Text>
      </Card>
      {texts.length > 0 && (
        <Banner tone="warning" message={t('unsent.message', { count: texts.length })} />
      )}
      {texts.map((text, index) => (
        <Card key={index}>
          <Text selectable>{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

function WaysOn({ texts }: { texts: string[] }): ReactNode {
  const { t } = useTranslation('session');
  const { clipboard } = useServices();
  const session = useSession();
  const toast = useToast();
  const confirm = useConfirm();
  const [copied, setCopied] = useState(false);
  const wouldLoseDeals = texts.length > 0 && !copied;

  const copy = useAction(async () => {
    await clipboard.copy(texts.join('\n\n'));
    setCopied(true);
    toast({ message: t('unsent.copied') });
  });
  const goOn = useAction(async () => {
    const question = {
      title: t('unsent.askTitle'),
      message: t('unsent.askMessage'),
      confirmLabel: t('unsent.discard'),
      danger: true,
    };
    if (!wouldLoseDeals || (await confirm(question))) await session.acknowledgeRemoval();
  });

  return (
    <>
      {texts.length > 0 && (
        <Button
          variant={copied ? 'secondary' : 'primary'}
          icon={Copy}
          label={t('unsent.copy')}
          onPress={copy.run}
        />
      )}
      <Button
        variant={wouldLoseDeals ? 'secondary' : 'primary'}
        label={t('continue')}
        onPress={goOn.run}
        busy={goOn.busy}
      />
    </>
  );
}
