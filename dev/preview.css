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
