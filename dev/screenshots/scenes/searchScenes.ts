import type {Scene} from '../scene';

// PLACEHOLDER
export const searchScenes: Scene[] = [];
