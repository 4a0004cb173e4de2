export const species = { levelFilter: 'Filter by level' };
