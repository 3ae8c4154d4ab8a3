import { fieldsOf, reassign, type Assignment, type Field } from '@dealbook/domain/import/fields';
import { examplesOf, type Layout } from '@dealbook/domain/import/layout';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import type { Option } from '../../ui/fields/option';
import { SelectField } from '../../ui/fields/select-field';
import { ListRow } from '../../ui/list-row';
import type { HeaderProps } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { shortened } from './reasons';

interface FilledColumn {
  index: number;
  name: string;
  example: string;
  field: Field | null;
}

function useFilledColumns({ headings, rows, columns }: Layout): FilledColumn[] {
  const { t } = useTranslation('import');
  const examples = useMemo(() => examplesOf({ headings, rows }), [headings, rows]);
  return headings.flatMap((heading, index) => {
    const example = examples[index];
    const name = shortened(heading) || t('columns.unnamed', { number: index + 1 });
    return example ? { index, name, example, field: columns[index] ?? null } : [];
  });
}

export function ColumnsRow({
  layout,
  onPress,
}: {
  layout: Layout;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('import');
  const names = useFilledColumns(layout)
    .flatMap(({ name, field }) => (field ? [] : name))
    .join(', ');
  return (
    <RowsCard>
      <ListRow
        icon={Columns3}
        title={t('columns.title')}
        subtitle={names ? t('columns.leftOut', { names }) : t('columns.all')}
        onPress={onPress}
      />
    </RowsCard>
  );
}

interface ColumnsScreenProps {
  header: HeaderProps;
  layout: Layout;
  missing: readonly Field[];
  onChange: (columns: Assignment) => void;
  onDone: () => void;
  children: ReactNode;
}

export function ColumnsScreen({
  header,
  layout,
  missing,
  onChange,
  onDone,
  children,
}: ColumnsScreenProps): ReactNode {
  const { t } = useTranslation(['import', 'common']);
  const { ownerRole } = useBook().membership.workspace;
  const filled = useFilledColumns(layout);
  const names = missing.map((field) => t(`field.${field}`)).join(', ');
  const options: Option<Field | 'none'>[] = [
    { value: 'none', label: t('columns.none') },
    ...fieldsOf(layout.kind, ownerRole).map((value) => ({ value, label: t(`field.${value}`) })),
  ];
  return (
    <Screen
      {...header}
      back={names ? header.back : onDone}
      footer={
        <>
          <Banner tone="warning" message={names && t('columns.missing', { names })} />
          <Button label={t('common:done')} disabled={missing.length > 0} onPress={onDone} />
        </>
      }
    >
      {children}
      <Text color="muted">{t('columns.hint')}</Text>
      {filled.map(({ index, name, example, field }) => (
        <SelectField<Field | 'none'>
          key={index}
          label={name}
          hint={t('columns.example', { cell: shortened(example) })}
          options={options}
          value={field ?? 'none'}
          onChange={(chosen) =>
            onChange(reassign(layout.columns, index, chosen === 'none' ? null : chosen))
          }
        />
      ))}
    </Screen>
  );
}
