import { groupDigits } from '@dealbook/domain/numbers/decimal';
import { MAX_TEMPLATE_LENGTH } from '@dealbook/domain/templates/template';
import { templateWarnings } from '@dealbook/domain/templates/warnings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblems } from '../../i18n/use-problems';
import { Banner } from '../../ui/banner';
import type { InputProps } from '../../ui/fields/input-box';
import { TextField } from '../../ui/fields/text-field';
import { useIsWide } from '../../ui/use-is-wide';

interface BodyFieldProps extends InputProps {
  value: string;
  /** The key of the schema's message. */
  problem: string | undefined;
}

export function BodyField({ problem, ...input }: BodyFieldProps): ReactNode {
  const { t } = useTranslation('templates');
  const problems = useProblems();
  const isWide = useIsWide();
  const { length } = input.value.trim();
  const excess = length - MAX_TEMPLATE_LENGTH;
  return (
    <>
      <TextField
        {...input}
        label={t('body')}
        hint={t('length', { length: groupDigits(String(length)) })}
        error={excess > 0 ? t('tooLong', { excess }) : problem && problems.ofKey(problem)}
        multiline
        lines={isWide ? 16 : 9}
      />
      {templateWarnings(input.value).map(({ kind, name }) => (
        <Banner
          key={name}
          tone="warning"
          message={t(`warning.${kind}`, { placeholder: `{${name}}` })}
        />
      ))}
    </>
  );
}
