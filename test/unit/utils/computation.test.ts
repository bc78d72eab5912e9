import {unstable_LowPriority, unstable_scheduleCallback} from 'scheduler';

import {runInSlices} from '@utils/computation';

/** Yields until `isDone()` is true. */
function* computeUntil(isDone) {
  while (!isDone()) {
    yield;
  }
  return 'done';
}

it('lets a task that was scheduled later run between its slices', async () => {
  const laterTask = jest.fn();

  const result = runInSlices(computeUntil(() => laterTask.mock.calls.length > 0));
  unstable_scheduleCallback(unstable_LowPriority, laterTask);

  await expect(result).resolves.toBe('done');
});

it('stops between slices when its signal is aborted', async () => {
  const controller = new AbortController();

  const result = runInSlices(
    computeUntil(() => false),
    controller.signal,
  );
  setImmediate(() => controller.abort());

  await expect(result).rejects.toMatchObject({code: 'cancelled'});
});
