import type { taxa as english } from '../en/taxa';

export const taxa: typeof english = {};
