import { saveTemplate } from '@dealbook/book/templates/templates';
import { defaultBody } from '@dealbook/domain/templates/default-body';
import type { Business } from '@dealbook/domain/templates/placeholders';
import { templateFormSchema, type Template } from '@dealbook/domain/templates/template';
import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { useAction } from '../../ui/form/use-action';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { Row, Stack } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useToast } from '../../ui/overlays/use-toast';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { useBook } from '../session/book-context';
import { BodyField } from './body-field';
import { PlaceholderChips } from './placeholder-chips';
import { TemplatePreview } from './template-preview';
import { useCursor } from './use-cursor';

const PARENT = '/settings/templates';

interface TemplateEditorProps {
  template: Template;
  business: Business;
}

export function TemplateEditor({ template, business }: TemplateEditorProps): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const book = useBook();
  const toast = useToast();
  const confirm = useConfirm();
  const [shown] = useState(template);
  const standard = defaultBody(shown.kind, business.messageLanguage);
  const { control } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: { body: shown.body ?? standard },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'body' });
  const { value: body, onChange } = field;
  const { inputProps, insert } = useCursor(body, onChange);
  const leave = useLeaveGuard(fieldState.isDirty);

  const save = useAction(async (text: string, message: string) => {
    await saveTemplate(book, shown, text);
    toast({ message });
    leave(() => goBack(PARENT));
  });

  async function reset(): Promise<void> {
    const question = { title: t('resetQuestion'), message: t('resetMessage'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('resetConfirm') })) {
      save.run(standard, t('wasReset'));
    }
  }

  return (
    <Screen
      title={t('editorTitle', { kind: t(`kind.${shown.kind}`) })}
      back={PARENT}
      footer={
        <>
          <PlaceholderChips onInsert={insert} />
          <Button
            label={t('common:save')}
            disabled={fieldState.invalid}
            busy={save.busy}
            onPress={() => save.run(body, t('saved'))}
          />
        </>
      }
    >
      <Columns minWidth={320}>
        <Stack gap="sm">
          <BodyField {...inputProps} value={body} problem={fieldState.error?.message} />
          <Row>
            <Button
              variant="text"
              icon={RotateCcw}
              label={t('reset')}
              disabled={body === standard}
              onPress={() => void reset()}
            />
          </Row>
        </Stack>
        <TemplatePreview body={body} kind={shown.kind} business={business} />
      </Columns>
    </Screen>
  );
}
