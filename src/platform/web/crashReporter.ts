import { PRIVATE_SENTRY_OPTIONS } from '../crashReports';

/** Loads Sentry only if `dsn` is set. Returns the function that reports a caught error. */
export function startCrashReporter(
  dsn: string | undefined,
): (error: unknown) => void {
  if (!dsn) {
    return () => {};
  }
  const reporter = import('@sentry/browser').then(
    ({ init, captureException }) => {
      init({ dsn, ...PRIVATE_SENTRY_OPTIONS });
      return captureException;
    },
  );
  return error => reporter.then(captureException => captureException(error));
}
