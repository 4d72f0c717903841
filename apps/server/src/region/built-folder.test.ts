import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { folderOf } from '../testing/region-samples';
import { scratchDir } from '../testing/scratch';
import { ensureBuilt } from './built-folder';

function setUp() {
  const extract = join(folderOf({ extract: 'first' }), 'extract');
  const build = vi.fn(async (dir) =>
    writeFileSync(join(dir, 'copy'), readFileSync(extract)),
  );
  const options = { product: 'road graph', extract, dataDir: scratchDir() };
  const ensure = (recipe = '1') =>
    ensureBuilt({ ...options, recipe, build, log() {} });
  return { extract, build, ensure };
}

const copyIn = (dir) => readFileSync(join(dir, 'copy'), 'utf8');

test('builds once, and again for a new extract or recipe', async () => {
  const { extract, build, ensure } = setUp();
  expect(await ensure()).toBe(await ensure());
  expect(build).toHaveBeenCalledTimes(1);
  writeFileSync(extract, 'again');
  expect(copyIn(await ensure())).toBe('again');
  await ensure('2');
  expect(build).toHaveBeenCalledTimes(3);
});

test.each([
  ['a lost file', (path) => rmSync(path)],
  ['a changed byte', (path) => writeFileSync(path, 'fir5t')],
])('builds again after %s', async (_, damage) => {
  const { ensure } = setUp();
  damage(join(await ensure(), 'copy'));
  expect(copyIn(await ensure())).toBe('first');
});

test('a failed build keeps the last one, and the next clears all remains', async () => {
  const { build, ensure } = setUp();
  const first = await ensure();
  mkdirSync(join(dirname(first), 'building-killed'));
  build.mockRejectedValueOnce(new Error('disk full'));
  await expect(ensure('2')).rejects.toThrow('disk full');
  expect(copyIn(first)).toBe('first');
  const second = await ensure('2');
  expect(readdirSync(dirname(first))).toEqual([basename(second)]);
});
