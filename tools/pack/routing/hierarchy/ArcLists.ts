/** An arc is three consecutive values: its other node, its cost and a mask of car profiles. */
export const ARC_SIZE = 3;
export const COST_OFFSET = 1;
export const MASK_OFFSET = 2;

const INITIAL_CAPACITY = 4 * ARC_SIZE;

/** A growable list of arcs for each node, in one pool. Each profile has one arc to a node at most. */
export class ArcLists {
  /** Replaced when it grows. The arcs of a node are at `starts[node]` up to `ends[node]`. */
  pool: Int32Array;
  readonly starts: Int32Array;
  readonly ends: Int32Array;
  private readonly limits: Int32Array;
  private usedLength: number;

  constructor(nodeCount: number) {
    this.starts = new Int32Array(nodeCount).map((_, node) => node * INITIAL_CAPACITY);
    this.ends = this.starts.slice();
    this.limits = this.starts.map(start => start + INITIAL_CAPACITY);
    this.usedLength = nodeCount * INITIAL_CAPACITY;
    this.pool = new Int32Array(this.usedLength * 2);
  }

  /** Adds an arc for the profiles of `mask` that have no cheaper arc to `other`. */
  addArc(node: number, other: number, cost: number, mask: number): void {
    const {pool} = this;
    let remainingMask = mask;
    for (let arc = this.ends[node] - ARC_SIZE; arc >= this.starts[node]; arc -= ARC_SIZE) {
      if (pool[arc] !== other) {
        continue;
      }
      if (pool[arc + COST_OFFSET] < cost) {
        remainingMask &= ~pool[arc + MASK_OFFSET];
        continue;
      }
      if (pool[arc + COST_OFFSET] === cost) {
        remainingMask |= pool[arc + MASK_OFFSET];
      }
      pool[arc + MASK_OFFSET] &= ~remainingMask;
      if (pool[arc + MASK_OFFSET] === 0) {
        this.removeArc(node, arc);
      }
    }
    if (remainingMask !== 0) {
      this.appendArc(node, other, cost, remainingMask);
    }
  }

  removeArcsTo(node: number, other: number): void {
    for (let arc = this.ends[node] - ARC_SIZE; arc >= this.starts[node]; arc -= ARC_SIZE) {
      if (this.pool[arc] === other) {
        this.removeArc(node, arc);
      }
    }
  }

  countArcs(node: number): number {
    return (this.ends[node] - this.starts[node]) / ARC_SIZE;
  }

  forEachArc(node: number, visitArc: (other: number, cost: number, mask: number) => void): void {
    const {pool} = this;
    for (let arc = this.starts[node]; arc < this.ends[node]; arc += ARC_SIZE) {
      visitArc(pool[arc], pool[arc + COST_OFFSET], pool[arc + MASK_OFFSET]);
    }
  }

  private removeArc(node: number, arc: number): void {
    this.ends[node] -= ARC_SIZE;
    this.pool.copyWithin(arc, this.ends[node], this.ends[node] + ARC_SIZE);
  }

  private appendArc(node: number, other: number, cost: number, mask: number): void {
    if (this.ends[node] === this.limits[node]) {
      this.growList(node);
    }
    const arc = this.ends[node];
    this.pool[arc] = other;
    this.pool[arc + COST_OFFSET] = cost;
    this.pool[arc + MASK_OFFSET] = mask;
    this.ends[node] += ARC_SIZE;
  }

  private growList(node: number): void {
    const length = this.ends[node] - this.starts[node];
    const start = this.usedLength;
    this.usedLength += length * 2;
    if (this.usedLength > this.pool.length) {
      const pool = new Int32Array(Math.ceil(this.usedLength * 1.5));
      pool.set(this.pool);
      this.pool = pool;
    }
    this.pool.copyWithin(start, this.starts[node], this.ends[node]);
    this.starts[node] = start;
    this.ends[node] = start + length;
    this.limits[node] = this.usedLength;
  }
}
