/**
 * An error's type and stack frames, without its message, which may quote a
 * name, a memo or a coordinate.
 */
export function scrubError(error: unknown): Error {
  const scrubbed = new Error('Message withheld');
  if (!(error instanceof Error)) return scrubbed;
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  scrubbed.name = error.name;
  scrubbed.stack = [
    String(scrubbed),
    ...lines.filter((line) => /^\s+at /.test(line)),
  ].join('\n');
  return scrubbed;
}
