import type { Scenes } from './scene';

export const statisticsScenes: Scenes = {};
