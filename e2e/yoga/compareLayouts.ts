/** Runs in the page. Lays it out again with Yoga, which deviates from CSS flexbox on a phone. */
import { Errata, loadYoga } from 'yoga-layout/load';

import { buildLayoutTree, type LayoutTree } from './buildLayoutTree';

const TOLERANCE_PX = 2.5;

const exceedsTolerance = (a: number, b: number) => Math.abs(a - b) > TOLERANCE_PX;

function describeDifference({ element, node }: LayoutTree): string {
  const formatSize = ({ width, height }: { width: number; height: number }) =>
    `${Math.round(width)} x ${Math.round(height)}`;
  const classNames = [...element.classList].filter((name) => !/^(css|r)-/.test(name));
  return [
    `${element.localName}.${classNames.join('.')} '${element.textContent.slice(0, 30)}'`,
    `is ${formatSize(element.getBoundingClientRect())} in Chromium`,
    `and ${formatSize(node.getComputedLayout())} in Yoga`,
  ].join(' ');
}

/** A width comes from above and a height from below, so only these two name the cause. */
function findDifferences(tree: LayoutTree): LayoutTree[] {
  const browserSize = tree.element.getBoundingClientRect();
  const yogaSize = tree.node.getComputedLayout();
  if (exceedsTolerance(browserSize.width, yogaSize.width)) return [tree];
  const childDifferences = tree.children.flatMap(findDifferences);
  if (childDifferences.length > 0) return childDifferences;
  return exceedsTolerance(browserSize.height, yogaSize.height) ? [tree] : [];
}

export async function compareLayouts(): Promise<string[]> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native's default.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
  const root = buildLayoutTree(document.getElementById('root')!, () => yoga.Node.create(config));
  root.node.calculateLayout(innerWidth, innerHeight);
  return findDifferences(root).map(describeDifference);
}
