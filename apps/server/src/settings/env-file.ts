import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/**
 * Reads a `.env` file, if there is one. Lines are parsed singly, so that one
 * that is not a setting is reported and never skipped or joined to the next.
 */
export function readEnvFile(path: string): Record<string, string> {
  const text = existsSync(path) ? readFileSync(path, 'utf8') : '';
  if (text.includes('\0')) throw new Error(`${path}: save it as UTF-8.`);
  const values: Record<string, string> = {};
  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (/^\s*(#|$)/.test(line)) return;
    const [, name, rest] = /^\s*(?:export\s+)?(\w+)\s*=(.*)$/.exec(line) ?? [];
    if (!name) {
      throw new Error(`${path}, line ${index + 1}: expected NAME=value.`);
    }
    const { value = '' } = parseEnv(`value=${rest!.trim()}`) as {
      value?: string;
    };
    values[name.toUpperCase()] = value;
  });
  return values;
}
