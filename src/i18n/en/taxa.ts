export const taxa = {};
