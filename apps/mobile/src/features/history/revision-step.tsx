import type { Revision } from '@dealbook/domain/history/timeline';
import BookPlus from 'lucide-react-native/icons/book-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TimelineStep } from './timeline-step';
import type { Facts } from './use-facts';

const ICONS = { added: BookPlus, edited: PencilLine, deleted: Trash };

interface RevisionStepProps<Row> {
  event: Revision<Row> & { kind: 'deal' | 'delivery'; at: number };
  by: string;
  factsOf: (row: Row) => Facts;
}

function differing(facts: Facts, from: Facts): Facts {
  return facts.filter(([, value], place) => value !== from[place]?.[1]);
}

export function RevisionStep<Row>({ event, by, factsOf }: RevisionStepProps<Row>): ReactNode {
  const { t } = useTranslation('history');
  const { kind, action, at } = event;
  const before = factsOf(event.before);
  const after = factsOf(event.after);
  const shown = action === 'edited' ? differing(after, before) : after;
  const lost = event.lost ? differing(factsOf(event.lost), after) : [];
  const isOverruled = shown.length === 0 && event.lost !== null;
  return (
    <TimelineStep
      icon={kind === 'delivery' ? Truck : ICONS[action]}
      tone={isOverruled ? 'warning' : 'neutral'}
      title={t(isOverruled ? 'event.overruled' : `event.${kind}.${action}`)}
      by={by}
      at={at}
    >
      {shown.length > 0 && (
        <Card padding="md">
          {shown.map(([name, value]) =>
            action === 'edited' ? (
              <Change
                key={name}
                label={t(`fact.${name}`)}
                from={new Map(before).get(name)}
                to={value}
              />
            ) : (
              <FactRow key={name} label={t(`fact.${name}`)} value={value} />
            ),
          )}
        </Card>
      )}
      <Banner
        tone="warning"
        title={t('lost')}
        message={lost
          .map(([name, value]) => `${t(`fact.${name}`)}: ${value ?? t('none')}`)
          .join('\n')}
      />
    </TimelineStep>
  );
}

interface ChangeProps {
  label: string;
  from: string | null | undefined;
  to: string | null;
}

function Change({ label, from, to }: ChangeProps): ReactNode {
  const { t } = useTranslation('history');
  return (
    <Stack>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text color="muted">
        <Text color="muted" style={from ? styles.replaced : undefined}>
          {from ?? t('none')}
        </Text>
        {' → '}
        <Text variant="strong">{to ?? t('none')}</Text>
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
