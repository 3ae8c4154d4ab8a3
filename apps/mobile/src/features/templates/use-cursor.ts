import { useRef, useState } from 'react';
import type { InputHandle, InputProps } from '../../ui/fields/input-box';

interface Selection {
  start: number;
  end: number;
}

interface Cursor {
  /** For the field that holds the text. */
  inputProps: InputProps;
  /** Puts `piece` at the cursor, or in place of what is selected. */
  insert: (piece: string) => void;
}

export function useCursor(text: string, onChange: (text: string) => void): Cursor {
  const ref = useRef<InputHandle>(null);
  const selection = useRef<Selection>({ start: text.length, end: text.length });
  // Set only just after an insertion: a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection>();

  return {
    inputProps: {
      ref,
      selection: placed,
      onChangeText(typed) {
        setPlaced(undefined);
        onChange(typed);
      },
      onSelectionChange({ nativeEvent }) {
        selection.current = nativeEvent.selection;
        setPlaced(undefined);
      },
    },
    insert(piece) {
      const { start, end } = selection.current;
      const head = text.slice(0, start) + piece;
      selection.current = { start: head.length, end: head.length };
      setPlaced(selection.current);
      onChange(head + text.slice(end));
      ref.current?.focus();
    },
  };
}
