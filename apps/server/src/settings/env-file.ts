import { existsSync, readFileSync } from 'node:fs';

const SETTING = /^(?:export\s+)?(\w+)\s*=(.*)$/;
const QUOTED = /^(["'`])(.*?)\1\s*(.*)$/;

/**
 * Reads a `.env` file, if there is one. Node's parser is not used, since it
 * skips or cuts short a line that it cannot read. Here that line is reported.
 */
export function readEnvFile(path: string): Record<string, string> {
  const text = existsSync(path) ? readFileSync(path, 'utf8') : '';
  if (text.includes('\0')) throw new Error(`${path}: save it as UTF-8.`);
  const values: Record<string, string> = {};
  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (/^\s*(#|$)/.test(line)) return;
    const place = `${path}, line ${index + 1}`;
    const [, written, rest] = SETTING.exec(line.trim()) ?? [];
    if (!written) throw new Error(`${place}: expected NAME=value.`);
    const name = written.toUpperCase();
    values[name] = readValue(rest!, `${place}: ${name}`) || values[name] || '';
  });
  return values;
}

function readValue(text: string, subject: string): string {
  if (!/^\s*["'`]/.test(text)) {
    const value = text.replace(/\s#.*/, '').trim();
    if (value.includes('#')) {
      throw new Error(`${subject} holds a #, so it needs quotes.`);
    }
    return value;
  }
  const [, quote, value, after] = QUOTED.exec(text.trim()) ?? [];
  if (!quote) throw new Error(`${subject} has no closing quote.`);
  if (/^[^#]/.test(after!)) {
    throw new Error(`${subject} has text after its closing quote.`);
  }
  return value!;
}
