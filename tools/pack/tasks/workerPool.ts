import {availableParallelism} from 'node:os';
import path from 'node:path';
import {MessageChannel} from 'node:worker_threads';

import Piscina from 'piscina';

import type {ReportProgress, Task} from './task';

const MAX_WORKER_HEAP_MB = 4096;

export class WorkerPool {
  private readonly pool = new Piscina({
    filename: path.join(__dirname, 'worker.js'),
    // An idle worker exits, which returns the memory of its last task to the system.
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: 500,
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB},
  });

  async runTask<Input, Output>(
    {modulePath, run}: Task<Input, Output>,
    input: Input,
    reportProgress: ReportProgress,
  ): Promise<Output> {
    const {port1: listenerPort, port2: progressPort} = new MessageChannel();
    listenerPort.on('message', reportProgress);
    try {
      return await this.pool.run(
        {modulePath, functionName: run.name, input, progressPort},
        {transferList: [progressPort]},
      );
    } finally {
      listenerPort.close();
    }
  }

  /** Stops every worker and rejects the unfinished tasks. */
  destroy(): Promise<void> {
    return this.pool.destroy();
  }
}
