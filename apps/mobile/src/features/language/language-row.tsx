import { languageNames } from '@dealbook/domain/text/language';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/overlays/option-sheet';
import { useLanguageChoice } from './use-language-choice';

export function LanguageRow(): ReactNode {
  const { label, options, value, onChange } = useLanguageChoice();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        title={label}
        subtitle={languageNames[value]}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={open}
        title={label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
