export type MapPackState = 'missing' | 'downloading' | 'ready' | 'corrupt';
