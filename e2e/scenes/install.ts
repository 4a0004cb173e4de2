import type { Scenes } from './scene';

export const installScenes: Scenes = {};
