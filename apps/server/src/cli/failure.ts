/** Ends the process with the cause on stderr. */
export function exitWithFailure(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
