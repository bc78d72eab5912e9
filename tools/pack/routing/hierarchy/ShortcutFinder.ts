import FlatQueue from 'flatqueue';

import {ARC_SIZE, type ArcLists, COST_OFFSET, MASK_OFFSET} from './ArcLists';

const UNVISITED = 2 ** 30;

interface Shortcut {
  tail: number;
  head: number;
  cost: number;
  /** The profiles for which no witness, a path as cheap around the contracted node, is known. */
  mask: number;
}

/**
 * Finds the shortcuts that must replace a node. One search usually serves every profile, because a
 * witness holds for all the profiles that its arcs share.
 */
export class ShortcutFinder {
  private readonly outgoing: ArcLists;
  private readonly incoming: ArcLists;
  private readonly costs: Int32Array;
  private readonly pathMasks: Uint8Array;
  private readonly isTarget: Uint8Array;
  private readonly visitedNodes: Int32Array;
  private visitedCount = 0;
  private readonly queue = new FlatQueue<number>();

  constructor(outgoing: ArcLists, incoming: ArcLists) {
    const nodeCount = outgoing.starts.length;
    this.outgoing = outgoing;
    this.incoming = incoming;
    this.costs = new Int32Array(nodeCount).fill(UNVISITED);
    this.pathMasks = new Uint8Array(nodeCount);
    this.isTarget = new Uint8Array(nodeCount);
    this.visitedNodes = new Int32Array(nodeCount);
  }

  /** A lower `maxSettledCount` is faster and may return shortcuts that are not needed. */
  findShortcuts(node: number, maxSettledCount: number): Shortcut[] {
    const shortcuts: Shortcut[] = [];
    const tails: number[] = [];
    this.incoming.forEachArc(node, tail => tails.includes(tail) || tails.push(tail));
    for (const tail of tails) {
      let candidates = this.listCandidates(tail, node);
      for (let profileBit = 1; candidates.length > 0; profileBit <<= 1) {
        const searched = candidates.filter(({mask}) => mask & profileBit);
        this.removeWitnessedProfiles(searched, node, profileBit, maxSettledCount);
        // Profiles that avoid more have no cheaper paths, so they keep the shortcut unsearched.
        shortcuts.push(...searched.filter(({mask}) => mask & profileBit));
        candidates = candidates.filter(({mask}) => mask !== 0 && !(mask & profileBit));
      }
    }
    return shortcuts;
  }

  private listCandidates(tail: number, node: number): Shortcut[] {
    const candidates: Shortcut[] = [];
    this.incoming.forEachArc(node, (other, firstCost, firstMask) => {
      if (other === tail) {
        this.outgoing.forEachArc(node, (head, cost, mask) => {
          if (head !== tail && firstMask & mask) {
            candidates.push({tail, head, cost: firstCost + cost, mask: firstMask & mask});
          }
        });
      }
    });
    return candidates;
  }

  private removeWitnessedProfiles(
    candidates: Shortcut[],
    excludedNode: number,
    profileBit: number,
    maxSettledCount: number,
  ): void {
    if (candidates.length === 0) {
      return;
    }
    for (const {head} of candidates) {
      this.isTarget[head] = 1;
    }
    this.searchWitnesses(candidates, excludedNode, profileBit, maxSettledCount);
    for (const candidate of candidates) {
      this.isTarget[candidate.head] = 0;
      if (this.costs[candidate.head] <= candidate.cost) {
        candidate.mask &= ~this.pathMasks[candidate.head];
      }
    }
    while (this.visitedCount > 0) {
      this.costs[this.visitedNodes[--this.visitedCount]] = UNVISITED;
    }
  }

  /** Dijkstra's search from the candidates' tail, until no further witness can be found. */
  private searchWitnesses(
    candidates: Shortcut[],
    excludedNode: number,
    profileBit: number,
    maxSettledCount: number,
  ): void {
    const {queue, costs, pathMasks, isTarget} = this;
    const {pool, starts, ends} = this.outgoing;
    queue.clear();
    this.visitNode(candidates[0].tail, 0, ~0);
    let maxCost = this.getMaxUnwitnessedCost(candidates);
    for (let count = 0; count < maxSettledCount && queue.length > 0; count++) {
      const nodeCost = queue.peekValue()!;
      const node = queue.pop()!;
      if (nodeCost > maxCost) {
        return;
      }
      if (nodeCost > costs[node]) {
        continue;
      }
      for (let arc = starts[node], end = ends[node]; arc < end; arc += ARC_SIZE) {
        const head = pool[arc];
        const cost = nodeCost + pool[arc + COST_OFFSET];
        const mask = pool[arc + MASK_OFFSET];
        if (mask & profileBit && cost <= maxCost && cost < costs[head] && head !== excludedNode) {
          this.visitNode(head, cost, pathMasks[node] & mask);
          maxCost = isTarget[head] ? this.getMaxUnwitnessedCost(candidates) : maxCost;
        }
      }
    }
  }

  private visitNode(node: number, cost: number, pathMask: number): void {
    if (this.costs[node] === UNVISITED) {
      this.visitedNodes[this.visitedCount++] = node;
    }
    this.costs[node] = cost;
    this.pathMasks[node] = pathMask;
    this.queue.push(node, cost);
  }

  private getMaxUnwitnessedCost(candidates: Shortcut[]): number {
    let maxCost = -1;
    for (const {head, cost} of candidates) {
      maxCost = cost > maxCost && this.costs[head] > cost ? cost : maxCost;
    }
    return maxCost;
  }
}
