import type { Scene } from './Scene';

export const scenes: Scene[] = [];
