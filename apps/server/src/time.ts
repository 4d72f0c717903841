/** The time `ms` from now. Times are stored as ISO text, which sorts by time. */
export function timeIn(ms: number): string {
  return new Date(Date.now() + ms).toISOString();
}

export const now = () => timeIn(0);
