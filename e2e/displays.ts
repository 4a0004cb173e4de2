const REGULAR = { width: 390, height: 844, topInset: 47, bottomInset: 34, fontScale: 1 };
const SMALL = { width: 320, height: 568, topInset: 20, bottomInset: 0, fontScale: 2 };

export const DISPLAYS = {
  'light-en': { ...REGULAR, theme: 'light', language: 'en' },
  'dark-de': { ...REGULAR, theme: 'dark', language: 'de' },
  'small-light-de': { ...SMALL, theme: 'light', language: 'de' },
  'small-dark-en': { ...SMALL, theme: 'dark', language: 'en' },
} as const;

export type Display = (typeof DISPLAYS)[keyof typeof DISPLAYS];
