import { existsSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { BUILT_FOLDERS } from './built-folder';
import { kindOf, type FileKind } from './file-kind';
import { listFiles } from './list-files';
import { abbreviateList } from './abbreviate-list';

/** A folder that uses any of these names has said which files it means. */
const STANDARD_NAMES = ['basemap.mbtiles', 'region.osm.pbf', 'dem'];

export type RegionFiles = Awaited<ReturnType<typeof findRegionFiles>>;

/**
 * Sorts a folder's files by kind, and keeps account of those left unused. A
 * fault is thrown with the file's name, except that beside files under the
 * standard names, other files are only ever ignored.
 */
export async function findRegionFiles(dir: string, dataDir: string) {
  const ignored = new Map<string, string[]>();
  const nameOf = (path: string) => relative(dir, path);
  function ignore(path: string, reason: string): undefined {
    if (!ignored.has(reason)) ignored.set(reason, []);
    ignored.get(reason)!.push(nameOf(path));
  }
  const onUnreadable = (path: string) => ignore(path, 'cannot be read');

  const found: { path: string; kind: FileKind }[] = [];
  const skip = ['', ...Object.values(BUILT_FOLDERS)].map((name) =>
    join(dataDir, name),
  );
  for (const path of listFiles(dir, { skip, onUnreadable })) {
    const kind = await kindOf(path).catch(() => onUnreadable(path));
    if (typeof kind === 'string') found.push({ path, kind });
    else if (kind) ignore(path, kind.useless);
  }

  const standard = STANDARD_NAMES.map((name) => join(dir, name)).filter(
    existsSync,
  );
  const isStandard = (path: string) =>
    standard.includes(path) ||
    (standard.includes(dirname(path)) && /\.hgt/i.test(path));
  function refuse(paths: string[], reason: string): undefined {
    if (standard.length === 0 || paths.some(isStandard)) {
      throw new Error(`${abbreviateList(paths, 4)}: ${reason}`);
    }
    for (const path of paths) ignore(path, reason);
  }
  const all = (...kinds: FileKind[]) =>
    found.filter(({ kind }) => kinds.includes(kind)).map(({ path }) => path);

  return {
    isEmpty: found.length === 0 && standard.length === 0,
    nameOf,
    ignore,
    all,
    /** The one file of these kinds, if there is one. */
    sole(what: string, ...kinds: FileKind[]): string | undefined {
      const paths = all(...kinds);
      if (paths.length < 2) return paths[0];
      const chosen = paths.find(isStandard);
      if (!chosen) {
        return refuse(paths, `a region has one ${what}; move the others away`);
      }
      for (const path of paths) {
        if (path !== chosen) ignore(path, `${nameOf(chosen)} is used instead`);
      }
      return chosen;
    },
    /** Gives what `open` makes of a file, or nothing if the file is ignored. */
    attempt: <Opened>(path: string, open: (path: string) => Promise<Opened>) =>
      open(path).catch((error: Error) => refuse([path], error.message)),
    describeIgnored: () =>
      [...ignored].map(
        ([reason, names]) => `Ignored ${abbreviateList(names, 5)}: ${reason}.`,
      ),
  };
}
