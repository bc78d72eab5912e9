import {z} from 'zod';

export function getErrorMessage(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command-line program. A failure prints its message and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(getErrorMessage(error));
    process.exit(1);
  });
}
