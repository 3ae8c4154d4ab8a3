import type { Files, OutgoingFile, PickedFile } from '../../src/services/services';

const DOWNLOAD_START_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

function download({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => {
    URL.revokeObjectURL(link.href);
  }, DOWNLOAD_START_MS);
  return Promise.resolve();
}

async function printDocument({ name, html }: { name: string; html: string }): Promise<void> {
  // A frame stays until the next one: phone browsers still read it after print() has returned.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.title = name;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    // A print() inside the load event is put off, and would miss the title set below.
    frame.addEventListener('load', () => setTimeout(resolve));
    document.body.append(frame);
  });

  const page = frame.contentWindow;
  if (!page) throw new Error('The document could not be laid out for printing');
  // "Save as PDF" takes its file name from the title of the tab.
  const appTitle = document.title;
  document.title = page.document.title = name.replace(/\.pdf$/, '');
  page.print();
  document.title = appTitle;
}

function pick(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => {
      resolve(null);
    });
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? pickedFile(file) : null);
    });
    input.click();
  });
}

function pickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFiles: Files = { share: download, sharePdf: printDocument, pick };
