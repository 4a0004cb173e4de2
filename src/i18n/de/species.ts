import type { species as english } from '../en/species';

export const species: typeof english = { levelFilter: 'Nach Stufe filtern' };
