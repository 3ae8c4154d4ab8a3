/** Numbers are plain decimals and dates are ISO, so that nothing is rounded on the way out. */
export type Cell = string | null;

export interface Heading {
  title: string;
  kind: 'text' | 'number' | 'money' | 'date' | 'time';
}

/** What is written to a CSV file, or to one sheet of a workbook. */
export interface Table {
  name: string;
  headings: readonly Heading[];
  rows: Cell[][];
}
