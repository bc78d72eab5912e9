import {randomLcg} from 'd3-random';

import {areBoxesOverlapping} from '@infra/transit/schematicMetrics';
import type {SchematicBox, SchematicLabel} from '@types';
import {findMinimum} from '@utils/findMinimum';

import {getBoundingBox} from './geometry';
import {createLabelCandidates, type LabelCandidate, type LabelRequest} from './labelCandidates';

export interface LabelPlacement {
  /** In the order of the requests. */
  labels: SchematicLabel[];
  /** The number of labels that touch another label or an obstacle. */
  collisionCount: number;
}

interface LabelChoice {
  candidates: LabelCandidate[];
  selected: LabelCandidate;
  /** Encloses all the candidates. */
  extent: SchematicBox;
  neighbors: LabelChoice[];
}

const LABEL_MARGIN = 4;
const OBSTACLE_COST = 1000;
const OVERLAP_COST = 20;
const MAX_REPAIR_PASS_COUNT = 50;
const RANDOM_SEED = 0.5;

function createChoice(request: LabelRequest, obstacles: SchematicBox[]): LabelChoice {
  const candidates = createLabelCandidates(request);
  const extent = getBoundingBox(candidates.map(({label}) => label));
  const nearObstacles = obstacles.filter(obstacle => areBoxesOverlapping(obstacle, extent));
  for (const candidate of candidates) {
    if (nearObstacles.some(obstacle => areBoxesOverlapping(obstacle, candidate.label))) {
      candidate.cost = OBSTACLE_COST;
    }
  }
  candidates.sort((first, second) => first.cost - second.cost);
  return {candidates, selected: candidates[0], extent, neighbors: []};
}

function countOverlaps({neighbors}: LabelChoice, {label}: LabelCandidate): number {
  return neighbors.filter(({selected}) => areBoxesOverlapping(selected.label, label, LABEL_MARGIN))
    .length;
}

function hasOverlap(choice: LabelChoice): boolean {
  return countOverlaps(choice, choice.selected) > 0;
}

function selectCandidate(choice: LabelChoice, getNoise: () => number = () => 0): void {
  const getCost = (candidate: LabelCandidate) =>
    candidate.cost + (countOverlaps(choice, candidate) + getNoise()) * OVERLAP_COST;
  choice.selected = findMinimum(choice.candidates, getCost) ?? choice.selected;
}

/** Sets each label beside its node, clear of `obstacles` and of the other labels if it can. */
export function placeLabels(requests: LabelRequest[], obstacles: SchematicBox[]): LabelPlacement {
  const choices = requests.map(request => createChoice(request, obstacles));
  for (const choice of choices) {
    choice.neighbors = choices.filter(
      other => other !== choice && areBoxesOverlapping(other.extent, choice.extent, LABEL_MARGIN),
    );
  }

  // Noise lets a label displace a neighbour, which then moves on in a later pass.
  const getNoise = randomLcg(RANDOM_SEED);
  for (let pass = 0; pass < MAX_REPAIR_PASS_COUNT && choices.some(hasOverlap); pass++) {
    choices.filter(hasOverlap).forEach(choice => selectCandidate(choice));
    choices.filter(hasOverlap).forEach(choice => selectCandidate(choice, getNoise));
  }
  choices.forEach(choice => selectCandidate(choice));

  const isColliding = (choice: LabelChoice) =>
    hasOverlap(choice) || choice.selected.cost === OBSTACLE_COST;
  return {
    labels: choices.map(({selected}) => selected.label),
    collisionCount: choices.filter(isColliding).length,
  };
}
