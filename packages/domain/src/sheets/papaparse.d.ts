// The published types bring in Node's globals, which this package must not see.
declare module 'papaparse' {
  interface Results {
    data: string[][];
    errors: { type: string; row?: number }[];
    meta: { cursor: number; delimiter: string };
  }

  interface ChunkOptions {
    delimiter: string;
    newline: string;
    chunkSize: number;
    chunk: (results: Results, parser: { pause: () => void; resume: () => void }) => void;
    complete: () => void;
  }

  const Papa: {
    parse(text: string, options: ChunkOptions): void;
    parse(text: string, options: { delimiter?: string; preview: number }): Results;
    unparse(rows: (string | null)[][], options: { escapeFormulae: RegExp }): string;
  };
  export default Papa;
}
