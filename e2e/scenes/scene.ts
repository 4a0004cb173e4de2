import type { AppDriver } from '../AppDriver';

/** By name, the steps that bring the app into a state worth looking at. */
export type Scenes = Record<string, (app: AppDriver) => Promise<void>>;
