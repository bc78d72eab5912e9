import type {Scene} from '../scene';

// PLACEHOLDER
export const transitScenes: Scene[] = [];
