/// <reference types="./saxen.d.ts" />
import { DecodeUTF8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { decode, Parser } from 'saxen';
import type { Progress } from './progress';
import { UnreadableFile } from './sheet';

/** Twice what 50,000 rows of our own widest export unpack to. */
const MAX_UNPACKED_BYTES = 128 * 1024 * 1024;

const PACKED_CHUNK = 8 * 1024;

/** Names come without their namespace prefix. */
export interface XmlReader {
  open: (tag: string, attribute: (name: string) => string | undefined) => void;
  close?: (tag: string) => void;
  text?: (text: string) => void;
  hasEnough?: () => boolean;
}

export interface ZippedXml {
  has: (path: string) => boolean;
  /** Streams one part through the reader. A part that is not there gives no events. */
  read: (path: string, reader: XmlReader, progress: Progress) => Promise<void>;
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** saxen cuts a character reference to 16 bits, which would garble an emoji. */
function decoded(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&(?:#(\w+)|\w+);/g, (entity, code?: string) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : decode(entity),
  );
}

function xmlParser({ open, close, text }: XmlReader): Parser {
  return new Parser()
    .on('openTag', (tag, attributes) =>
      open(localName(tag), (name) => {
        const all = attributes();
        for (const key in all) if (localName(key) === name) return decoded(all[key] ?? '');
        return undefined;
      }),
    )
    .on('closeTag', (tag) => close?.(localName(tag)))
    .on('text', (raw) => text?.(decoded(raw)))
    .on('cdata', (raw) => text?.(raw));
}

function unzipInto(parser: Parser, path: string, onBytes: (count: number) => void): Unzip {
  const decoder = new DecodeUTF8((xml, isLast) => {
    parser.write(xml);
    if (isLast) parser.end();
  });
  const unzip = new Unzip((part) => {
    if (part.name !== path) return;
    part.ondata = (error, data, isLast) => {
      if (error) throw error;
      onBytes(data.length);
      decoder.push(data, isLast);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  return unzip;
}

function orDamaged(unpack: () => void): void {
  try {
    unpack();
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('damaged');
  }
}

/** From the archive's own list, with nothing unpacked. */
function declaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let total = 0;
  orDamaged(() =>
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        sizes.set(name, originalSize);
        total += originalSize;
        return false;
      },
    }),
  );
  if (total > MAX_UNPACKED_BYTES) throw new UnreadableFile('unpacksLarge');
  return sizes;
}

export function openZippedXml(bytes: Uint8Array): ZippedXml {
  const sizes = declaredSizes(bytes);
  return {
    has: (path) => sizes.has(path),
    async read(path, reader, progress) {
      const size = sizes.get(path) ?? 0;
      let unpacked = 0;
      const unzip = unzipInto(xmlParser(reader), path, (count) => {
        unpacked += count;
        if (unpacked > size) throw new UnreadableFile('unpacksLarge');
      });
      for (let start = 0; unpacked < size && !reader.hasEnough?.(); start += PACKED_CHUNK) {
        if (start >= bytes.length) throw new UnreadableFile('damaged');
        const end = start + PACKED_CHUNK;
        await progress(unpacked / size);
        orDamaged(() => unzip.push(bytes.subarray(start, end), end >= bytes.length));
      }
    },
  };
}
