/** A missing prerequisite. Its one-line message is printed without a stack. */
export class SetupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
