import type { Node } from 'yoga-layout/load';

import { applyContainerStyle, applyItemStyle } from './applyStyle';
import { createTextMeasurer, getContentSize } from './measureContent';

/** An element of the page with its counterpart in Yoga. */
export interface LayoutTree {
  element: Element;
  node: Node;
  children: LayoutTree[];
}

/** Leaves out covered screens and the browser's own images and popovers. */
function getLaidOutChildren(element: Element): Element[] {
  return [...element.children].flatMap((child) => {
    const { display, visibility, position } = getComputedStyle(child);
    if (display === 'contents') return getLaidOutChildren(child);
    const isHidden = display === 'none' || visibility === 'hidden';
    return isHidden || position === 'fixed' || child.tagName === 'IMG' ? [] : [child];
  });
}

export function buildLayoutTree(element: Element, createNode: () => Node): LayoutTree {
  const node = createNode();
  applyItemStyle(node, element);

  if (element.matches('input, textarea, svg')) {
    const size = getContentSize(element);
    node.setMeasureFunc(() => size);
    return { element, node, children: [] };
  }
  if (element.matches('[dir=auto]')) {
    node.setMeasureFunc(createTextMeasurer(element));
    return { element, node, children: [] };
  }

  applyContainerStyle(node, element);
  const children = getLaidOutChildren(element).map((child) => buildLayoutTree(child, createNode));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, children };
}
