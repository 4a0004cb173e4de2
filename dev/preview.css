/*
 * On a phone a covered screen keeps its layout. The web navigators hide it with `display: none`,
 * under which every row of a virtualised list measures zero and all of them are mounted.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring around a field or an option. */
input,
textarea,
[role='option'] {
  outline: none;
}

/* The browser ignores `maxFontSizeMultiplier`, with which `Text` limits the growth of headings. */
#root .text-wordmark {
  font-size: min(2.75rem, 44px * 1.2);
  line-height: calc(52 / 44);
}
#root .text-display {
  font-size: min(2.75rem, 44px * 1.2);
  line-height: calc(48 / 44);
}
#root .text-titleLarge {
  font-size: min(1.75rem, 28px * 1.3);
  line-height: calc(34 / 28);
}
#root .text-title {
  font-size: min(1.25rem, 20px * 1.6);
  line-height: calc(26 / 20);
}
#root .text-titleInline {
  font-size: min(1.25rem, 20px * 1.6);
}

/* As in Yoga, a text shrinks only if a class says so, and then below the width of its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}

/* The browser's `Switch` applies `thumbColor` only while it is off. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
