import {unstable_LowPriority, unstable_now, unstable_scheduleCallback} from 'scheduler';

import {CodedError} from './CodedError';

/** React's own slice. After a shorter one, Node's and the browser's scheduler would run another. */
const SLICE_DURATION_MS = 5;

/** A long calculation that yields wherever it can be paused. */
export type Computation<Result> = Generator<void, Result, void>;

/**
 * Runs `computation` in short slices, between which input is handled and screens render.
 *
 * On the phone, React's scheduler is the native event loop. A timer would wait for the next frame
 * after each slice, and `setImmediate` is a microtask there, which lets nothing else run.
 */
export function runInSlices<Result>(
  computation: Computation<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const runSlice = (): void => {
      if (signal?.aborted) {
        return reject(new CodedError('cancelled', 'the request was aborted through its signal'));
      }
      const deadlineMs = unstable_now() + SLICE_DURATION_MS;
      try {
        do {
          const progress = computation.next();
          if (progress.done) {
            return resolve(progress.value);
          }
        } while (unstable_now() < deadlineMs);
      } catch (error) {
        return reject(error);
      }
      // A continuation would keep the first slice's expiry, and after 10 s run ahead of touches.
      unstable_scheduleCallback(unstable_LowPriority, runSlice);
    };
    unstable_scheduleCallback(unstable_LowPriority, runSlice);
  });
}
