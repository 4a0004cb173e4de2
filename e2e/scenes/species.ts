import type { Scenes } from './scene';

export const speciesScenes: Scenes = {};
