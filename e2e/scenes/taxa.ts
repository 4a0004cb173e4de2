import type { Scenes } from './scene';

export const taxaScenes: Scenes = {};
