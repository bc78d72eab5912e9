import fc from 'fast-check';

import {BucketQueue} from '@domain/Routing/search/BucketQueue';

/** Increments within the window of buckets, and far beyond it. */
const increment = fc.oneof(fc.nat(3), fc.nat(10_000), fc.nat(10_000_000));

function pushPriority(queue, priority) {
  queue.push({priority, nextInBucket: undefined}, priority);
}

it('pops the lowest priority when each push is at least the last popped priority', () => {
  fc.assert(
    fc.property(fc.array(fc.array(increment, {minLength: 1}), {maxLength: 50}), rounds => {
      const queue = new BucketQueue();
      const pendingPriorities = [];
      let poppedPriority = 0;

      for (const increments of rounds) {
        const priorities = increments.map(value => poppedPriority + value);
        priorities.forEach(priority => pushPriority(queue, priority));
        pendingPriorities.push(...priorities);
        pendingPriorities.sort((first, second) => first - second);
        poppedPriority = queue.pop().priority;

        expect(poppedPriority).toBe(pendingPriorities.shift());
      }
    }),
    {seed: 1},
  );
});

it('sorts priorities that span many windows', () => {
  fc.assert(
    fc.property(fc.array(increment), priorities => {
      const queue = new BucketQueue();
      priorities.forEach(priority => pushPriority(queue, priority));
      const poppedPriorities = [];
      while (queue.length > 0) {
        poppedPriorities.push(queue.pop().priority);
      }

      expect(poppedPriorities).toEqual([...priorities].sort((first, second) => first - second));
    }),
    {seed: 1},
  );
});

it('pops next an item pushed below the last popped priority', () => {
  const queue = new BucketQueue();
  pushPriority(queue, 100);
  pushPriority(queue, 101);
  queue.pop();

  pushPriority(queue, 98);

  expect(queue.pop().priority).toBe(98);
});
