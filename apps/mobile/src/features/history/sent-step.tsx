import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import type { SentMessage } from '@dealbook/domain/sending/send';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TimelineStep } from './timeline-step';

interface SentStepProps {
  message: SentMessage | null;
  by: string;
  at: number;
}

export function SentStep({ message, by, at }: SentStepProps): ReactNode {
  const { t } = useTranslation(['history', 'sharing']);
  const [open, setOpen] = useState(false);
  const step = { icon: SendHorizontal, tone: 'info', title: t('event.shared'), by, at } as const;
  if (!message) {
    return (
      <TimelineStep {...step}>
        <Text color="muted">{t('textLost')}</Text>
      </TimelineStep>
    );
  }
  const { text, channel, toName: name, toPhone } = message;
  const isCopy = channel === 'clipboard';
  const route = isCopy
    ? [t('sharing:handOff.copied')]
    : [t(`sharing:app.${channel}`), toPhone && formatNonBreakingPhone(toPhone)];
  return (
    <TimelineStep
      {...step}
      title={name === null ? step.title : t(isCopy ? 'event.copied' : 'event.sent', { name })}
    >
      <Row>
        <Chip
          label={t(open ? 'hideText' : 'showText')}
          trailingIcon={open ? ChevronUp : ChevronDown}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <Card padding="md">
          <Text variant="caption" color="muted">
            {route.filter(Boolean).join(' · ')}
          </Text>
          <Text selectable>{text}</Text>
        </Card>
      )}
    </TimelineStep>
  );
}
