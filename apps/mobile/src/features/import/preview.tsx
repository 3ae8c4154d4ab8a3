import type { Question } from '@dealbook/domain/import/answers';
import { openQuestions, type Plan } from '@dealbook/domain/import/plan';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../../i18n/counted';
import { Chip } from '../../ui/chip';
import { Row, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { CompletionLine, ContactLine, DealLine, ProblemLine } from './preview-lines';

const UNIT_QUESTIONS: readonly Question[] = ['quantityUnit', 'rateUnit', 'candy', 'maund'];

interface Group {
  name: 'added' | 'problems' | 'doubted' | 'completed' | 'known' | 'newParties';
  lines: (() => ReactElement)[];
}

function group<Entry>(
  name: Group['name'],
  entries: readonly Entry[],
  draw: (entry: Entry) => ReactElement,
): Group {
  return { name, lines: entries.map((entry) => () => draw(entry)) };
}

function buildGroups(plan: Plan): Group[] {
  const problems = group('problems', plan.problems, (problem) => <ProblemLine problem={problem} />);
  if (plan.kind === 'contacts') {
    return [
      group('added', plan.added, (planned) => <ContactLine {...planned} />),
      group('completed', plan.completed, (completion) => <CompletionLine {...completion} />),
      problems,
      group('known', plan.known, (planned) => <ContactLine {...planned} />),
    ];
  }
  const hasUnits = !openQuestions(plan).some((question) => UNIT_QUESTIONS.includes(question));
  return [
    group('added', plan.added, (deal) => <DealLine deal={deal} hasUnits={hasUnits} />),
    problems,
    group('doubted', hasUnits ? plan.doubted : [], (deal) => (
      <DealLine deal={deal} hasUnits isDoubted />
    )),
    group('newParties', plan.newParties, (planned) => <ContactLine {...planned} />),
    group('known', plan.known, (deal) => <DealLine deal={deal} hasUnits={hasUnits} />),
  ];
}

/** Every row of the file, by what will become of it. `children` scroll above them. */
export function Preview({
  plan,
  children,
}: {
  plan: Plan | null | undefined;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('import');
  const [chosen, setChosen] = useState<Group['name']>('added');
  const groups = useMemo(
    () => plan && buildGroups(plan).filter(({ lines }) => lines.length > 0),
    [plan],
  );
  const shown = groups?.find(({ name }) => name === chosen) ?? groups?.[0];
  const header = (
    <Stack gap="md" paddingX="lg" paddingY="xs">
      {children}
      <Row wrap style={{ rowGap: 0 }}>
        {groups?.map(({ name, lines }) => (
          <Chip
            key={name}
            label={t('groups.label', {
              name: t(`groups.${name}`),
              amount: counted(lines.length).amount,
            })}
            icon={name === 'problems' || name === 'doubted' ? TriangleAlert : undefined}
            selected={name === shown?.name}
            onPress={() => setChosen(name)}
          />
        ))}
      </Row>
    </Stack>
  );
  return (
    <List
      data={groups ? (shown?.lines ?? []) : undefined}
      keyExtractor={(_, index) => `${shown?.name ?? ''} ${index}`}
      getItemType={() => shown?.name}
      renderItem={({ item: draw }) => draw()}
      ListHeaderComponent={header}
      empty={{ icon: Table, title: t('preview.none') }}
    />
  );
}
