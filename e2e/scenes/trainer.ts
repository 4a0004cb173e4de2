import type { Scenes } from './scene';

export const trainerScenes: Scenes = {};
