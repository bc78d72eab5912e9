import type {Scene} from '../scene';

// PLACEHOLDER
export const mapScenes: Scene[] = [];
