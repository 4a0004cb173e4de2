import type { trainer as english } from '../en/trainer';

export const trainer: typeof english = {};
