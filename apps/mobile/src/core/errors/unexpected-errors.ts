type Report = (error: unknown) => void;

let report: Report | undefined;
const reported = new WeakSet<object>();

export function sendUnexpectedErrorsTo(next: Report): void {
  report = next;
}

/** Passes an error on once, however many handlers and renders look at it. */
export function reportUnexpected(error: unknown): void {
  if (reported.has(Object(error))) return;
  reported.add(Object(error));
  report?.(error);
}
