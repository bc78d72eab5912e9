import type {Scene} from '../scene';

// PLACEHOLDER
export const navigationScenes: Scene[] = [];
