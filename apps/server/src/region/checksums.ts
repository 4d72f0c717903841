import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SEAL = 'checksum';

/** A short digest of a text and of the files' contents. */
export async function checksumOf(text: string, paths: string[]) {
  const hash = createHash('sha256').update(text);
  for (const path of paths) {
    for await (const chunk of createReadStream(path)) hash.update(chunk);
  }
  return hash.digest('hex').slice(0, 16);
}

async function folderChecksum(dir: string): Promise<string> {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile() && entry.name !== SEAL)
    .filter(({ name }) => !name.startsWith('.'))
    .map(({ parentPath, name }) => join(parentPath, name));
  return checksumOf('', paths.sort());
}

/** Records what a folder holds, so that damage to it shows. */
export async function sealFolder(dir: string): Promise<void> {
  await writeFile(join(dir, SEAL), await folderChecksum(dir));
}

/** Whether the folder is there, and just as it was sealed. */
export async function isIntact(dir: string): Promise<boolean> {
  const seal = await readFile(join(dir, SEAL), 'utf8').catch(() => undefined);
  return seal !== undefined && seal === (await folderChecksum(dir));
}
