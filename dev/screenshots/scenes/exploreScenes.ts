import type {Scene} from '../scene';

// PLACEHOLDER
export const exploreScenes: Scene[] = [];
