/** Runs a step of the start; if it fails, the error names the setting or file. */
export async function prefixErrors<T>(
  subject: string,
  step: () => T | Promise<T>,
): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`${subject}: ${message || code}`, { cause });
  }
}
