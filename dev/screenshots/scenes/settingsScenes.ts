import type {Scene} from '../scene';

// PLACEHOLDER
export const settingsScenes: Scene[] = [];
