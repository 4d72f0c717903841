/** Crashlytics has no web version, so the web build reports to the console. */
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
