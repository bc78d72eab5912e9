import FlatQueue from 'flatqueue';

/** About ten times the cost of walking a city block, so that few items pass through the heap. */
const BUCKET_COUNT = 8192;

export interface BucketItem<Item> {
  /** Belongs to the queue. */
  nextInBucket: Item | undefined;
}

/**
 * A priority queue for integer priorities that rise slowly (Dial's algorithm): a linked list for
 * each priority in a window, and a heap for the priorities beyond it. Without a JIT, a heap alone
 * takes a fifth of a walking search.
 */
export class BucketQueue<Item extends BucketItem<Item>> {
  length = 0;
  private readonly buckets = new Array<Item | undefined>(BUCKET_COUNT);
  private readonly heap = new FlatQueue<Item>();
  /** The priority of bucket 0. */
  private windowStart = -Infinity;
  /** The buckets before this index are empty. */
  private firstIndex = BUCKET_COUNT;

  /** A `priority` below that of the last popped item counts as equal to it. */
  push(item: Item, priority: number): void {
    this.length++;
    const index = priority - this.windowStart;
    if (index < BUCKET_COUNT) {
      this.addToBucket(item, index > this.firstIndex ? index : this.firstIndex);
    } else {
      this.heap.push(item, priority);
    }
  }

  /** Removes an item of the lowest priority. The queue must not be empty. */
  pop(): Item {
    const {buckets} = this;
    let index = this.firstIndex;
    while (index < BUCKET_COUNT && buckets[index] === undefined) {
      index++;
    }
    if (index === BUCKET_COUNT) {
      this.moveWindow();
      index = 0;
    }
    const item = buckets[index]!;
    buckets[index] = item.nextInBucket;
    this.firstIndex = index;
    this.length--;
    return item;
  }

  private addToBucket(item: Item, index: number): void {
    item.nextInBucket = this.buckets[index];
    this.buckets[index] = item;
  }

  /** Starts the window at the heap's lowest priority, and fills it from the heap. */
  private moveWindow(): void {
    const {heap} = this;
    this.windowStart = heap.peekValue()!;
    while (heap.length > 0 && heap.peekValue()! - this.windowStart < BUCKET_COUNT) {
      const index = heap.peekValue()! - this.windowStart;
      this.addToBucket(heap.pop()!, index);
    }
  }
}
