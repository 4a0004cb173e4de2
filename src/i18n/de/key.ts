import type { key as english } from '../en/key';

export const key: typeof english = {};
