import { placeholders } from '@dealbook/domain/templates/placeholders';
import { MAX_TEMPLATE_LENGTH } from '@dealbook/domain/templates/template';
import { templateWarnings } from '@dealbook/domain/templates/warnings';
import { groupDigits } from '@dealbook/domain/numbers/decimal';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblems } from '../../i18n/use-problems';
import { Banner } from '../../ui/banner';
import { Chip, ChipRow } from '../../ui/chip';
import type { InputHandle } from '../../ui/fields/input-box';
import { TextField } from '../../ui/fields/text-field';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

interface BodyFieldProps {
  body: string;
  /** The key of the schema's message. */
  problem: string | undefined;
  onChange: (body: string) => void;
}

interface Selection {
  start: number;
  end: number;
}

export function BodyField({ body, problem, onChange }: BodyFieldProps): ReactNode {
  const { t } = useTranslation('templates');
  const problems = useProblems();
  const input = useRef<InputHandle>(null);
  const selection = useRef<Selection>({ start: body.length, end: body.length });
  // Set only just after an insertion: a selection that is always controlled fights the keyboard.
  const [cursor, setCursor] = useState<Selection>();
  const { length } = body.trim();
  const excess = length - MAX_TEMPLATE_LENGTH;

  function insert(placeholder: string): void {
    const { start, end } = selection.current;
    const head = body.slice(0, start) + placeholder;
    selection.current = { start: head.length, end: head.length };
    setCursor(selection.current);
    onChange(head + body.slice(end));
    input.current?.focus();
  }

  return (
    <Stack gap="sm">
      <Stack>
        <Text variant="caption" color="muted">
          {t('insertHint')}
        </Text>
        <ChipRow>
          {placeholders.map((name) => (
            <Chip
              key={name}
              label={`{${name}}`}
              accessibilityLabel={t('insert', { placeholder: `{${name}}` })}
              onPress={() => insert(`{${name}}`)}
            />
          ))}
        </ChipRow>
      </Stack>
      <TextField
        ref={input}
        label={t('body')}
        hint={t('length', { length: groupDigits(String(length)) })}
        error={excess > 0 ? t('tooLong', { excess }) : problem && problems.ofKey(problem)}
        multiline
        lines={9}
        value={body}
        selection={cursor}
        onChangeText={(text) => {
          setCursor(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setCursor(undefined);
        }}
      />
      {templateWarnings(body).map(({ kind, name }) => (
        <Banner
          key={name}
          tone="warning"
          message={t(`warning.${kind}`, { placeholder: `{${name}}` })}
        />
      ))}
    </Stack>
  );
}
