const path = require('node:path');

const { LIGHT_COLORS } = require('./src/theme/colors');

const mapToObject = (keys, getValue) => Object.fromEntries(keys.map((key) => [key, getValue(key)]));

// Text is sized in rem and everything else in px, so the browser's text size scales the preview the
// way the system font scale does on a phone.
const defineTextSize = (size, lineHeight, letterSpacing = 0) => [
  `${size / 16}rem`,
  { lineHeight: `${lineHeight / 16}rem`, letterSpacing: `${letterSpacing}px` },
];

// Without a line height. Android applies that of nested text to the whole paragraph, and iOS
// misaligns a single-line input that has one.
const defineInlineTextSize = (size, letterSpacing = 0) => [
  `${size / 16}rem`,
  { letterSpacing: `${letterSpacing}px` },
];

const SPACING_STEPS = [0.5, 1.5, 2.5, 3.5, ...Array(81).keys()];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour placeholders with this shade.
      gray: { 400: 'var(--textMuted)' },
      ...mapToObject(Object.keys(LIGHT_COLORS), (token) => `var(--${token})`),
    },
    spacing: { px: '1px', ...mapToObject(SPACING_STEPS, (step) => `${step * 4}px`) },
    borderRadius: {
      badge: '6px',
      thumbnail: '8px',
      photo: '10px',
      field: '12px',
      sheet: '16px',
      full: '9999px',
    },
    fontFamily: {
      regular: 'Inter_400Regular',
      medium: 'Inter_500Medium',
      semibold: 'Inter_600SemiBold',
      // Not `serif`, which NativeWind's preset replaces with a system font on phones.
      serifRegular: 'SourceSerif4_400Regular',
      serifItalic: 'SourceSerif4_400Regular_Italic',
      serifSemibold: 'SourceSerif4_600SemiBold',
    },
    // Each weight is a font family of its own; a weight on top of it would be synthesised.
    fontWeight: {},
    fontSize: {
      wordmark: defineTextSize(44, 52),
      display: defineTextSize(44, 48, -1.4),
      titleLarge: defineTextSize(28, 34, -0.7),
      title: defineTextSize(20, 26, -0.4),
      headline: defineTextSize(16, 22, -0.2),
      body: defineTextSize(14, 20),
      caption: defineTextSize(12, 16),
      overline: defineTextSize(12, 16, 0.6),
      micro: defineTextSize(11, 14),
      scientificLarge: defineTextSize(20, 26),
      scientificField: defineTextSize(18, 24),
      scientific: defineTextSize(16, 20),
      titleInline: defineInlineTextSize(20, -0.4),
      headlineInline: defineInlineTextSize(16, -0.2),
      scientificFieldInline: defineInlineTextSize(18),
      scientificInline: defineInlineTextSize(16),
    },
  },
};
