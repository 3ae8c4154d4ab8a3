import type { FieldProps } from './field';

/** Dates are 'YYYY-MM-DD'. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
}
