import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { basename } from 'node:path';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
const KEPT_ERROR_CHARS = 2000;

/** Runs a builder to its end, or until this process is told to stop. */
export async function runProgram(
  program: string,
  args: string[],
  { cwd, onOutput }: { cwd?: string; onOutput?(text: string): void },
): Promise<void> {
  const child = spawn(program, args, { cwd });
  let errors = '';
  child.stdout.on('data', (text) => onOutput?.(String(text)));
  child.stderr.on('data', (text) => {
    errors = (errors + text).slice(-KEPT_ERROR_CHARS);
  });
  function stopBoth(signal: NodeJS.Signals) {
    child.kill('SIGKILL');
    process.kill(process.pid, signal);
  }
  for (const signal of STOP_SIGNALS) process.once(signal, stopBoth);
  const [code, signal] = await once(child, 'close').finally(() => {
    for (const signal of STOP_SIGNALS) process.off(signal, stopBoth);
  });
  if (code === 0) return;
  const reason =
    signal === 'SIGKILL'
      ? 'killed, perhaps for want of memory; try a smaller extract'
      : /what\(\): +(.*)/.exec(errors)?.[1] ||
        errors.trim().split('\n').at(-1) ||
        (signal ?? `exit code ${code}`);
  throw new Error(`${basename(program)} failed (${reason})`);
}
