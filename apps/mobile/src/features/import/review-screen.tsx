import { planImport } from '@dealbook/book/import/plan-import';
import type { Answers } from '@dealbook/domain/import/answers';
import { missingFields } from '@dealbook/domain/import/fields';
import type { Layout } from '@dealbook/domain/import/layout';
import { useState, type ReactNode } from 'react';
import { useProblems } from '../../i18n/use-problems';
import { Banner } from '../../ui/banner';
import type { HeaderProps } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { useBook } from '../session/book-context';
import { AgreeBar } from './agree-bar';
import { ColumnsRow, ColumnsScreen } from './columns';
import { DoneScreen } from './done-screen';
import { Preview } from './preview';
import { Questions } from './questions';
import { useCommit } from './use-commit';
import { useLongRead } from './use-long-read';
import { WorkingScreen } from './working-screen';

interface ReviewScreenProps {
  header: HeaderProps;
  layout: Layout;
  sheetField: ReactNode;
  onClose: () => void;
}

export function ReviewScreen({
  header,
  layout: recognised,
  sheetField,
  onClose,
}: ReviewScreenProps): ReactNode {
  const problems = useProblems();
  const book = useBook();
  const [columns, setColumns] = useState(recognised.columns);
  const [answers, setAnswers] = useState<Partial<Answers>>({});
  const layout = { ...recognised, columns };
  const missing = missingFields(layout.kind, book.membership.workspace.ownerRole, columns);
  const [isAssigning, setAssigning] = useState(missing.length > 0);
  const {
    data: plan,
    error,
    busy,
    done,
  } = useLongRead([columns, answers], async (progress) =>
    missing.length > 0 ? null : planImport(book, layout, answers, progress),
  );
  const commit = useCommit();

  if (plan && commit.isSaved) return <DoneScreen plan={plan} onAnother={onClose} />;
  if (commit.busy)
    return <WorkingScreen header={header} step="saving" done={commit.done} onStop={commit.stop} />;
  if (isAssigning) {
    return (
      <ColumnsScreen
        header={header}
        layout={layout}
        missing={missing}
        onChange={setColumns}
        onDone={() => setAssigning(false)}
      >
        {sheetField}
      </ColumnsScreen>
    );
  }
  return (
    <Screen
      {...header}
      body="fixed"
      footer={<AgreeBar plan={plan} checked={busy ? done : null} onAgree={commit.run} />}
    >
      <Preview plan={plan}>
        <Banner tone="danger" message={error && problems.ofError(error)} />
        {sheetField}
        <ColumnsRow layout={layout} onPress={() => setAssigning(true)} />
        <Questions asked={plan?.questions ?? []} answers={answers} onChange={setAnswers} />
      </Preview>
    </Screen>
  );
}
