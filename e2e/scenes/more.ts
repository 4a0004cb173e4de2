import type { Scenes } from './scene';

export const moreScenes: Scenes = {};
