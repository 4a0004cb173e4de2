import type { install as english } from '../en/install';

export const install: typeof english = {};
