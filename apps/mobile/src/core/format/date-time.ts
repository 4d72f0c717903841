/** Costly to make, so made once; in UTC, since the device's zone may change. */
let format: Intl.DateTimeFormat | undefined;

/** Like "6 Jan 2027, 07:24", in the device's time zone. */
export function formatDateTime(date: Date): string {
  format ??= new Intl.DateTimeFormat('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return format.format(date.getTime() - date.getTimezoneOffset() * 60_000);
}
