import type { FieldProps } from './field';

/** Dates are 'YYYY-MM-DD'. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  /** Gets null while what is typed in a browser is not a date. */
  onChange: (date: string | null) => void;
  min?: string;
  max?: string;
}
