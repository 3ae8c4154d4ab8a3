import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';
import type { Files, PickedFile } from '../../src/services/services';

const A4_POINTS = { width: 595, height: 842 };
/** For iOS, which ignores the document's own `@page` margin. */
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

async function openShareSheet(file: File, mimeType: string): Promise<void> {
  // Android reports a cancel after many real shares too, so the outcome tells nothing.
  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
}

async function pick(): Promise<PickedFile | null> {
  // Any type: Android's file providers disagree about the type of a CSV file.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  return { name: picked.name, size: copy.size, bytes: () => copy.bytes() };
}

export function phoneFiles(): Files {
  // Android's share sheet reads only the cache. Another app may read a file long after the sheet
  // has closed, so what was shared stays until the next start.
  const outgoing = new Directory(Paths.cache, 'outgoing');
  if (outgoing.exists) outgoing.delete();

  /** The receiver sees the file's own name: the share sheet ignores any other. */
  function emptyFile(name: string): File {
    const file = new File(outgoing, name.replace(/[^\p{L}\p{M}\p{N} ._()-]/gu, '-'));
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    share: async ({ name, mimeType, content }) => {
      const file = emptyFile(name);
      file.write(content);
      await openShareSheet(file, mimeType);
    },
    sharePdf: async ({ name, html }) => {
      const printed = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
      const file = emptyFile(name);
      await new File(printed.uri).move(file, { overwrite: true });
      await openShareSheet(file, 'application/pdf');
    },
    pick,
  };
}
