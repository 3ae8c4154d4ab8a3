import { MAX_DEALS_IN_MESSAGE } from '@dealbook/domain/sending/send';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../ui/screen/go-back';
import { SharePreview } from './share-preview';
import { useHandOff } from './use-hand-off';

export function ShareScreen(): ReactNode {
  const { t } = useTranslation('sharing');
  const { deals = '', party } = useLocalSearchParams();
  const handOff = useHandOff();
  const dealIds = String(deals).split(',').slice(0, MAX_DEALS_IN_MESSAGE);
  const parent = dealIds.length === 1 && deals ? `/deals/${dealIds.join()}` : '/to-send';
  return (
    <SharePreview
      key={[party, deals].join()}
      title={t('preview.title')}
      back={parent}
      partyId={party ? String(party) : null}
      dealIds={dealIds}
      handOff={handOff}
      onSent={() => goBack(parent)}
    />
  );
}
