import type { DealHistory } from '@dealbook/book/history/deal-history';
import type { TimelineEvent } from '@dealbook/domain/history/timeline';
import CheckCheck from 'lucide-react-native/icons/check-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';
import { RevisionStep } from './revision-step';
import { SentStep } from './sent-step';
import { TimelineStep } from './timeline-step';
import { useFacts } from './use-facts';

const ANSWER_LOOKS = {
  confirmed: { icon: CheckCheck, tone: 'success' },
  disputed: { icon: TriangleAlert, tone: 'danger' },
} as const;

interface HistoryEventProps {
  event: TimelineEvent;
  names: DealHistory['names'];
}

export function HistoryEvent({ event, names }: HistoryEventProps): ReactNode {
  const { t } = useTranslation(['history', 'sharing']);
  const facts = useFacts(names);
  const by = names[event.userId ?? ''] ?? t('someone');
  switch (event.kind) {
    case 'deal':
      return <RevisionStep event={event} by={by} factsOf={facts.ofDeal} />;
    case 'delivery':
      return <RevisionStep event={event} by={by} factsOf={facts.ofDelivery} />;
    case 'sent':
      return <SentStep message={event.message} by={by} at={event.at} />;
    default: {
      const { kind, partyId, remark, at } = event;
      return (
        <TimelineStep
          {...ANSWER_LOOKS[kind]}
          title={t(`event.${kind}`)}
          by={t('holder', { name: names[partyId ?? ''] ?? '' })}
          at={at}
        >
          {remark !== null && <Text color="danger">{t('sharing:remark', { remark })}</Text>}
        </TimelineStep>
      );
    }
  }
}
