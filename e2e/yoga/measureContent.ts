import type { MeasureFunction } from 'yoga-layout/load';

interface Size {
  width: number;
  height: number;
}

/** Returns the size in Chromium, without padding and border. */
export function getContentSize(element: Element): Size {
  const style = getComputedStyle(element);
  const getInset = (side: string) =>
    parseFloat(style.getPropertyValue(`padding-${side}`)) +
    parseFloat(style.getPropertyValue(`border-${side}-width`));
  const { width, height } = element.getBoundingClientRect();
  return {
    width: width - getInset('left') - getInset('right'),
    height: height - getInset('top') - getInset('bottom'),
  };
}

/** Returns a function that lets Chromium wrap the text of `element` at the width that Yoga offers. */
export function createTextMeasurer(element: Element): MeasureFunction {
  const renderedWidth = getContentSize(element).width;
  return (availableWidth) => {
    // Yoga computes in 32-bit floats, and a rounding error must not move a line break.
    const maxWidth = Math.abs(availableWidth - renderedWidth) < 1 ? renderedWidth : availableWidth;
    const clone = element.cloneNode(true) as HTMLElement;
    Object.assign(clone.style, {
      position: 'fixed',
      inset: 'auto',
      padding: 0,
      border: 0,
      minWidth: 0,
      minHeight: 0,
      width: 'max-content',
      maxWidth: Number.isNaN(maxWidth) ? 'none' : `${maxWidth}px`,
    });
    element.after(clone);
    const { width, height } = clone.getBoundingClientRect();
    clone.remove();
    return { width, height };
  };
}
