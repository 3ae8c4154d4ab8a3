import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../button';
import { goBack } from '../screen/go-back';
import { Screen } from '../screen/screen';
import { DeleteButton } from './delete-button';
import { useAction } from './use-action';
import { useLeaveGuard } from './use-leave-guard';

type TextKey = 'add' | 'edit' | 'save' | 'delete' | 'askDelete.title' | 'askDelete.message';

interface RecordFormScreenProps<Values extends FieldValues, Entry> {
  form: UseFormReturn<Values, unknown, Entry>;
  getText: (key: TextKey) => string;
  subtitle: string;
  parent: Href;
  onSave: (entry: Entry) => Promise<unknown>;
  /** Undefined for a new record. */
  onDelete: (() => Promise<void>) | undefined;
  /** Shown above the Save button. */
  summary: ReactNode;
  /** Renders the fields, whose last one calls `submit` on Enter. */
  children: (submit: () => void) => ReactNode;
}

/** The screen that adds or edits one record, and goes back after a save or a delete. */
export function RecordFormScreen<Values extends FieldValues, Entry>(
  props: RecordFormScreenProps<Values, Entry>,
): ReactNode {
  const { form, getText, subtitle, parent, onSave, onDelete, summary, children } = props;
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const closeScreen = (): void => leave(() => goBack(parent));
  const save = useAction(() => form.handleSubmit((entry) => onSave(entry).then(closeScreen))());
  return (
    <Screen
      title={getText(onDelete ? 'edit' : 'add')}
      subtitle={subtitle}
      back={parent}
      actions={
        onDelete && (
          <DeleteButton
            label={getText('delete')}
            title={getText('askDelete.title')}
            message={getText('askDelete.message')}
            onDelete={() => onDelete().then(closeScreen)}
          />
        )
      }
      footer={
        <>
          {summary}
          <Button label={getText('save')} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {children(save.run)}
    </Screen>
  );
}
