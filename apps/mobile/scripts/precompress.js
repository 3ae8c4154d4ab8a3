// Writes a .br file beside each script and font of a web export. The server sends it in place of
// compressing the original on each request, which it can afford only at a low quality.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { brotliCompressSync } = require('node:zlib');

const HASHED_SCRIPT_OR_FONT = /[-.][0-9a-f]{32}\.(js|ttf)$/;

const outputDirectory = path.join(__dirname, '..', 'dist');

for (const name of readdirSync(outputDirectory, { recursive: true })) {
  if (!HASHED_SCRIPT_OR_FONT.test(name)) continue;
  const file = path.join(outputDirectory, name);
  writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
}
