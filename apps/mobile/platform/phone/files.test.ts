import { beforeEach, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { disk } from '../../test/fake-file-system';
import { phone } from '../../test/fake-native-share';
import { phoneFiles } from './files';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const csv = { name: 'deals.csv', mimeType: 'text/csv', content: 'a,b' };

beforeEach(() => {
  disk.clear();
  phone.sharedFiles.length = 0;
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const { html, width = 612, height = 792 } = options ?? {};
    disk.set('file:///cache/Print/random.pdf', `${width}x${height} ${html}`);
    return { uri: 'file:///cache/Print/random.pdf', numberOfPages: 1 };
  });
});

it('shares the latest contents from the cache, and takes a cancel for no failure', async () => {
  const files = phoneFiles();
  await files.share(csv);
  await files.share({ ...csv, content: 'c' });
  expect(phone.sharedFiles[1]).toEqual({
    uri: 'file:///cache/outgoing/deals.csv',
    type: 'text/csv',
  });
  expect(disk.get(phone.sharedFiles[1].uri)).toBe('c');
});

it('prints on A4, under a name that keeps its letters and makes no folder', async () => {
  await phoneFiles().sharePdf({ name: 'Bill 26/7 M/s श्री.pdf', html: '<p>Bill' });
  const uri = 'file:///cache/outgoing/Bill 26-7 M-s श्री.pdf';
  expect(phone.sharedFiles).toEqual([{ uri, type: 'application/pdf' }]);
  expect([...disk]).toEqual([[uri, '595x842 <p>Bill']]);
});

it('clears away shared files at the next start', async () => {
  await phoneFiles().share(csv);
  phoneFiles();
  expect(disk.size).toBe(0);
});

it('measures a picked file whose provider gives no size', async () => {
  const asset = { uri: 'file:///cache/DocumentPicker/1', name: 'old.xlsx', lastModified: 0 };
  disk.set(asset.uri, Uint8Array.of(1, 2, 3));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const picked = await phoneFiles().pick();
  expect(picked).toMatchObject({ name: 'old.xlsx', size: 3 });
  expect(await picked?.bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('picks nothing when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFiles().pick()).toBeNull();
});
