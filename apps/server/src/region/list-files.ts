import { existsSync, readdirSync, realpathSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** What file managers and archivers leave beside a user's own files. */
const LITTER = /^(\..*|__MACOSX|Thumbs\.db|desktop\.ini)$/i;

/**
 * Every file under a folder, with links followed. A folder's own
 * files come before those of its subfolders.
 */
export function listFiles(
  dir: string,
  { skip, onUnreadable }: { skip: string[]; onUnreadable(path: string): void },
): string[] {
  const seen = new Set(
    [dir, ...skip.filter(existsSync)].map((path) => realpathSync(path)),
  );
  const files: string[] = [];
  const inside = (folder: string) =>
    readdirSync(folder)
      .filter((name) => !LITTER.test(name))
      .sort()
      .map((name) => join(folder, name));

  const paths = inside(dir);
  for (const path of paths) {
    try {
      const real = realpathSync(path);
      const stats = statSync(real);
      if (stats.isFile()) files.push(path);
      if (!stats.isDirectory() || seen.has(real)) continue;
      seen.add(real);
      for (const child of inside(path)) paths.push(child);
    } catch {
      onUnreadable(path);
    }
  }
  return files;
}
