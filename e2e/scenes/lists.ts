import type { Scenes } from './scene';

export const listsScenes: Scenes = {};
