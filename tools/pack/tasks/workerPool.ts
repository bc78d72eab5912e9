import {availableParallelism, totalmem} from 'node:os';
import path from 'node:path';
import {MessageChannel} from 'node:worker_threads';

import Piscina from 'piscina';

import {InputError} from '../inputError';
import type {ReportProgress, Task} from './task';

const MAX_WORKER_HEAP_MB = 4096;
/** Twice the default, so that fewer short-lived geometries are promoted. */
const MAX_YOUNG_HEAP_MB = 96;
const WORKER_IDLE_TIMEOUT_MS = 3000;

const MAX_BUILD_MEMORY_BYTES = 6e9;
const MAX_SYSTEM_MEMORY_RATIO = 0.7;
/** For the whole country: the OSM data and what the routing and search stages keep. */
const BASE_MEMORY_BYTES = 3e9;
const WORKER_MEMORY_BYTES = 0.55e9;
const MIN_WORKER_COUNT = 2;

/** One worker for each core, as far as the memory allows. */
export function getWorkerCount(coreCount: number, systemMemoryBytes: number): number {
  const budgetBytes = Math.min(MAX_BUILD_MEMORY_BYTES, systemMemoryBytes * MAX_SYSTEM_MEMORY_RATIO);
  const affordableCount = Math.floor((budgetBytes - BASE_MEMORY_BYTES) / WORKER_MEMORY_BYTES);
  return Math.min(coreCount, Math.max(MIN_WORKER_COUNT, affordableCount));
}

export const WORKER_COUNT = getWorkerCount(availableParallelism(), totalmem());

type TaskResult<Output> = {output: Output} | {inputErrorMessage: string};

export class WorkerPool {
  private isDestroyed = false;
  private readonly pool = new Piscina({
    filename: path.join(__dirname, 'worker.js'),
    // An idle worker exits, which returns the memory of its last task to the system.
    minThreads: 0,
    maxThreads: WORKER_COUNT,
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
