import type { Scenes } from './scene';

export const keyScenes: Scenes = {};
