// Adds the service worker to a web export, with the list of files that it keeps for offline use.
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const dist = path.join(__dirname, '..', 'dist');
const exported = readdirSync(dist, { recursive: true })
  .filter((name) => statSync(path.join(dist, name)).isFile())
  .sort();

const hash = createHash('sha256');
for (const name of exported) hash.update(readFileSync(path.join(dist, name)));

const files = exported
  .filter((name) => !['index.html', 'metadata.json'].includes(name))
  .map((name) => encodeURI(`/${name.split(path.sep).join('/')}`));

buildSync({
  entryPoints: [path.join(__dirname, '../platform/browser/workers/service-worker.ts')],
  outdir: dist,
  bundle: true,
  minify: true,
  define: { RELEASE: JSON.stringify({ id: hash.digest('hex').slice(0, 16), files }) },
});
