// These functions run in the page, so each must be self-contained.

/** Returns the controls under 44 pt in either direction. Links within a sentence are exempt. */
export function findSmallTargets(): string[] {
  const MIN_SIZE = 43.5;
  const roles = ['button', 'radio', 'checkbox', 'tab', 'option', 'combobox', 'link'];
  const selector = roles.map((role) => `[role=${role}]`).join();
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => getComputedStyle(element).display !== 'inline')
    .filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return width < MIN_SIZE || height < MIN_SIZE;
    })
    .map((element) => element.ariaLabel ?? element.innerText);
}

/** Returns the texts that leave the display sideways, outside of a horizontal scroll view. */
export function findClippedTexts(): string[] {
  const isInHorizontalScrollView = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement));

  return [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .filter((element) => !isInHorizontalScrollView(element))
    .map((element) => element.innerText);
}
