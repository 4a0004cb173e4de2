import type { Scenes } from './scene';

export const feedbackScenes: Scenes = {};
