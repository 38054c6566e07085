/** A fault in the developer's set-up. Its message names the remedy. */
export class SetupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
