import type {AreaSplit} from './areaSuffixes';
import {TIER_SCORES} from './ranking';
import {getBestScore, shiftScores} from './scoredResults';
import type {Interpretation, ScoredResult} from './searchTypes';

/** Keeps the hospitals in Rivadavia below a Hospital Rivadavia in the user's own city. */
const IMPLIED_AREA_SCORE = TIER_SCORES.prefix - 14;
const EXPLICIT_AREA_BONUS = 10;

/** Runs `interpret` inside the areas that end a query. */
export function searchAreas(
  splits: readonly AreaSplit[],
  interpret: Interpretation,
): ScoredResult[] {
  const searchSplits = (isExplicit: boolean) =>
    splits
      .filter(split => split.isExplicit === isExplicit)
      .flatMap(({scope, tokens}) => interpret(scope, tokens));
  const impliedResults = searchSplits(false);
  return [
    ...shiftScores(searchSplits(true), EXPLICIT_AREA_BONUS),
    ...shiftScores(
      impliedResults,
      Math.min(
        IMPLIED_AREA_SCORE - getBestScore(impliedResults),
        IMPLIED_AREA_SCORE - TIER_SCORES.prefix,
      ),
    ),
  ];
}
