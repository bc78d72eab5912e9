import {getOrCreate} from '@utils/collections';

type Line = number[][];

/** The cosine of the sharpest turn, 60°, that continues a line where it has a choice. */
const MIN_JUNCTION_ALIGNMENT = 0.5;

function isSamePoint(first: number[], second: number[]): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Different points rarely share a hash, which is several times cheaper than a string key. */
function hashPoint(point: number[]): number {
  return (Math.imul(point[0] * 1e7, 0x9e3779b1) ^ (point[1] * 1e7)) >> 1;
}

/** Returns the cosine of the turn at `corner`. */
function getAlignment(previous: number[], corner: number[], next: number[]): number {
  const incomingAngle = Math.atan2(corner[1] - previous[1], corner[0] - previous[0]);
  return Math.cos(Math.atan2(next[1] - corner[1], next[0] - corner[0]) - incomingAngle);
}

class LineMerger {
  private readonly unusedLines: Set<Line>;
  private readonly linesByEndpoint = new Map<number, Line[]>();
  private readonly isDirected: boolean;

  constructor(lines: readonly Line[], isDirected: boolean) {
    this.unusedLines = new Set(lines);
    this.isDirected = isDirected;
    for (const line of lines) {
      for (const hash of [hashPoint(line[0]), hashPoint(line[line.length - 1])]) {
        getOrCreate(this.linesByEndpoint, hash, () => []).push(line);
      }
    }
  }

  mergeLines(): Line[] {
    const chains: Line[] = [];
    for (const line of this.unusedLines) {
      this.unusedLines.delete(line);
      const chain = line.toReversed();
      this.extendChain(chain, true);
      this.extendChain(chain.reverse(), false);
      chains.push(chain);
    }
    return chains;
  }

  private extendChain(chain: Line, isChainReversed: boolean): void {
    let line = this.findContinuation(chain, isChainReversed);
    while (line) {
      this.unusedLines.delete(line);
      const points = isSamePoint(line[0], chain[chain.length - 1]) ? line : line.toReversed();
      points.slice(1).forEach(point => chain.push(point));
      line = this.findContinuation(chain, isChainReversed);
    }
  }

  private findContinuation(chain: Line, isChainReversed: boolean): Line | undefined {
    const endpoint = chain[chain.length - 1];
    const candidates = this.linesByEndpoint.get(hashPoint(endpoint)) ?? [];
    let bestLine: Line | undefined;
    let bestAlignment = candidates.length > 2 ? MIN_JUNCTION_ALIGNMENT : -Infinity;
    for (const line of candidates) {
      const isForward = isSamePoint(line[0], endpoint);
      const isConnected = isForward || isSamePoint(line[line.length - 1], endpoint);
      const keepsDirection = !this.isDirected || isForward !== isChainReversed;
      if (this.unusedLines.has(line) && isConnected && keepsDirection) {
        const nextPoint = line[isForward ? 1 : line.length - 2];
        const alignment = getAlignment(chain[chain.length - 2], endpoint, nextPoint);
        if (alignment > bestAlignment) {
          bestLine = line;
          bestAlignment = alignment;
        }
      }
    }
    return bestLine;
  }
}

/**
 * Joins lines that share an endpoint, going straight at junctions. Labels and dashes need long
 * lines, and simplification drops short ones. No line is reversed when `isDirected` is true.
 */
export function mergeLines(lines: readonly Line[], isDirected: boolean): readonly Line[] {
  return lines.length < 2 ? lines : new LineMerger(lines, isDirected).mergeLines();
}
