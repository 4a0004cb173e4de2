import type { exam as english } from '../en/exam';

export const exam: typeof english = {};
