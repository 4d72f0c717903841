import { ZodError } from 'zod';

/** An error and its causes, the first cause first. */
function chainOf(error: unknown): Error[] {
  const chain = new Set<Error>();
  for (let e = error; e instanceof Error && !chain.has(e); e = e.cause)
    chain.add(e);
  return [...chain].reverse();
}

function framesOf({ stack = '', message }: Error): string[] {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => /^\s+at /.test(line));
}

/** A schema's complaint, as its own words for the rule and the field. */
function safeMessageOf(error: Error | undefined): string {
  const [issue] = error instanceof ZodError ? error.issues : [];
  return issue
    ? `${issue.code} at ${issue.path.join('.')}`
    : 'Message withheld';
}

/**
 * The type of an error's first cause, and the stack frames from there on,
 * without any message, which may quote a name, a memo or a coordinate.
 */
export function scrubError(error: unknown): Error {
  const chain = chainOf(error);
  const scrubbed = new Error(safeMessageOf(chain[0]));
  if (!chain[0]) return scrubbed;
  scrubbed.name = chain[0].name;
  scrubbed.stack = [String(scrubbed), ...chain.flatMap(framesOf)].join('\n');
  return scrubbed;
}
