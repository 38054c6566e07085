import type { BrowserContext } from '@playwright/test';

/** Messages that do not come from the app's code. */
const IGNORED_MESSAGE_PATTERNS = [
  // Chromium logs each failed request, including those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // The software WebGL driver's performance notes.
  /GL Driver Message/,
];

/** Returns an array that receives the context's errors and warnings as they occur. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !IGNORED_MESSAGE_PATTERNS.some(pattern => pattern.test(text))
    ) {
      errors.push(`${message.type()}: ${text}`);
    }
  });
  context.on('weberror', webError => {
    errors.push(`uncaught: ${webError.error().stack}`);
  });
  return errors;
}
