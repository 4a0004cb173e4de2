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

/** Returns the words that continue on the next line without a hyphen. */
export function findBrokenWords(): string[] {
  const brokenWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement!.checkVisibility({ visibilityProperty: true })) continue;
    for (const { 0: letters, index } of node.textContent!.matchAll(/\p{L}{2,}/gu)) {
      const getTop = (offset: number) => {
        const range = new Range();
        range.setStart(node, offset);
        range.setEnd(node, offset + 1);
        // After a soft hyphen, the first rectangle is the hyphen on the previous line.
        return [...range.getClientRects()].at(-1)?.top;
      };
      if (getTop(index) !== getTop(index + letters.length - 1)) brokenWords.push(letters);
    }
  }
  return brokenWords;
}
