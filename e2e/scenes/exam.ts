import type { Scenes } from './scene';

export const examScenes: Scenes = {};
