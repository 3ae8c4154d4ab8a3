import readXlsxFile from 'read-excel-file/node';

/** Each sheet's rows by heading, as a reader that is not ours sees them. */
export async function readWorkbook(content: Uint8Array) {
  const sheets = await readXlsxFile(Buffer.from(content));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headings, ...rows] }) => [
      sheet,
      rows.map((row) =>
        Object.fromEntries(headings.map((heading, column) => [heading, row[column]])),
      ),
    ]),
  );
}
