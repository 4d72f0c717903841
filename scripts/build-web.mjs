// Usage: node scripts/build-web.mjs <folder> [--compress] [Expo's options]
// Replaces <folder> with the app's web build.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from './lib/files.mjs';
import { root, runExpo } from './lib/run.mjs';

const WORKER = 'maplibre-gl-worker.mjs';

/** The default level, 11, is too slow for a build that `npm start` waits on. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes the `.br` and `.gz` twins that the server sends in a file's place. */
async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const [folder, ...options] = process.argv.slice(2);
if (!folder || folder.startsWith('-')) {
  console.error('Usage: node scripts/build-web.mjs <folder> [--compress]');
  process.exit(2);
}
const output = resolve(folder);

await runExpo([
  'export',
  ...['--platform', 'web', '--output-dir', output],
  ...options.filter((option) => option !== '--compress'),
]);
await copyFile(
  join(root, 'node_modules/maplibre-gl/dist', WORKER),
  join(output, WORKER),
);
if (options.includes('--compress')) {
  const texts = filesUnder(output).filter((f) => /\.(m?js|css|ttf)$/.test(f));
  await Promise.all(texts.map(compress));
}
