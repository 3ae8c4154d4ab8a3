const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

/** Puts the browser's database worker and SQLite's WebAssembly into a project's public folder. */
module.exports = function buildSqliteWorker(projectRoot) {
  const outdir = path.join(projectRoot, 'public', 'sqlite');
  buildSync({
    entryPoints: [path.join(__dirname, '../platform/browser/workers/sqlite-worker.ts')],
    outdir,
    bundle: true,
    minify: true,
    format: 'esm',
  });
  copyFileSync(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    path.join(outdir, 'sqlite3.wasm'),
  );
};
