/** Replaces the status text of the running stage. Calls are cheap, but not for an inner loop. */
export type ReportProgress = (status: string) => void;

type TaskFunction<Input, Output> = (
  input: Input,
  reportProgress: ReportProgress,
) => Output | Promise<Output>;

export interface Task<Input, Output> {
  modulePath: string;
  run: TaskFunction<Input, Output>;
}

/** Input and output cross threads by structured clone. Shared arrays are not copied. */
export type RunTask = <Input, Output>(task: Task<Input, Output>, input: Input) => Promise<Output>;

/**
 * Makes a named function runnable in a worker thread. The module must export the result:
 * `export const contractTask = defineTask(__filename, contractGraph)`.
 */
export function defineTask<Input, Output>(
  modulePath: string,
  run: TaskFunction<Input, Output>,
): Task<Input, Output> {
  return {modulePath, run};
}
