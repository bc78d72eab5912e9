import {availableParallelism} from 'node:os';
import path from 'node:path';
import {MessageChannel} from 'node:worker_threads';

import Piscina from 'piscina';

import {InputError} from '../inputError';
import type {ReportProgress, Task} from './task';

const MAX_WORKER_HEAP_MB = 4096;
/** Twice the default, so that fewer short-lived geometries are promoted. */
const MAX_YOUNG_HEAP_MB = 96;
const WORKER_IDLE_TIMEOUT_MS = 3000;

type TaskResult<Output> = {output: Output} | {inputErrorMessage: string};

export class WorkerPool {
  private isDestroyed = false;
  private readonly pool = new Piscina({
    filename: path.join(__dirname, 'worker.js'),
    // An idle worker exits, which returns the memory of its last task to the system.
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    execArgv: [],
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB,
      maxYoungGenerationSizeMb: MAX_YOUNG_HEAP_MB,
    },
  });

  async runTask<Input, Output>(
    {modulePath, run}: Task<Input, Output>,
    input: Input,
    reportProgress: ReportProgress,
  ): Promise<Output> {
    if (this.isDestroyed) {
      throw new Error(`Task ${run.name} was queued after the pool was destroyed`);
    }
    const {port1: listenerPort, port2: progressPort} = new MessageChannel();
    listenerPort.on('message', reportProgress);
    try {
      const result: TaskResult<Output> = await this.pool.run(
        {modulePath, functionName: run.name, input, progressPort},
        {transferList: [progressPort]},
      );
      if ('inputErrorMessage' in result) {
        throw new InputError(result.inputErrorMessage);
      }
      return result.output;
    } finally {
      listenerPort.close();
    }
  }

  /** Stops every worker and rejects the unfinished tasks. */
  destroy(): Promise<void> {
    this.isDestroyed = true;
    return this.pool.destroy();
  }
}
