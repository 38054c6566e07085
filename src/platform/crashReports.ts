const COORDINATE_PATTERN = /-?\d{1,3}\.\d{3,}/g;

interface CrashEvent {
  message?: string;
  exception?: { values?: { value?: string }[] };
  request?: unknown;
  extra?: unknown;
  user?: unknown;
}

function redactCoordinates(text: string | undefined): string | undefined {
  return text?.replace(COORDINATE_PATTERN, '[number]');
}

export function redactCrashEvent<Event extends CrashEvent>(
  event: Event,
): Event {
  for (const exception of event.exception?.values ?? []) {
    exception.value = redactCoordinates(exception.value);
  }
  return {
    ...event,
    message: redactCoordinates(event.message),
    request: undefined,
    extra: undefined,
    user: undefined,
  };
}

/** Sentry options for both SDKs. Breadcrumbs are off because tile URLs reveal a position. */
export const PRIVATE_SENTRY_OPTIONS = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  beforeSend: redactCrashEvent,
};
