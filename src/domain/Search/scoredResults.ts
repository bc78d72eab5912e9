import {findMinimum} from '@utils/findMinimum';

import type {ScoredResult} from './searchTypes';

export function findBestResult(results: readonly ScoredResult[]): ScoredResult | undefined {
  return findMinimum(results, ({score}) => -score);
}

export function getBestScore(results: readonly ScoredResult[]): number {
  return findBestResult(results)?.score ?? -Infinity;
}

export function shiftScores(results: readonly ScoredResult[], offset: number): ScoredResult[] {
  return results.map(({record, score}) => ({record, score: score + offset}));
}
