import type {Scene} from '../scene';

// PLACEHOLDER
export const trackerScenes: Scene[] = [];
