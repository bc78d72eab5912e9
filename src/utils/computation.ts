import {type FrameCallbackType, unstable_LowPriority, unstable_scheduleCallback} from 'scheduler';

import {CodedError} from './CodedError';

const SLICE_DURATION_MS = 4;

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
    const runSlice: FrameCallbackType = () => {
      if (signal?.aborted) {
        return reject(new CodedError('cancelled', 'the request was aborted through its signal'));
      }
      const deadlineMs = Date.now() + SLICE_DURATION_MS;
      try {
        do {
          const progress = computation.next();
          if (progress.done) {
            return resolve(progress.value);
          }
        } while (Date.now() < deadlineMs);
      } catch (error) {
        return reject(error);
      }
      return runSlice;
    };
    unstable_scheduleCallback(unstable_LowPriority, runSlice);
  });
}
