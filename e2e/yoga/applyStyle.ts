import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const EDGES = { left: Edge.Left, top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom };

const ALIGNMENTS: Record<string, Align> = {
  auto: Align.Auto,
  normal: Align.Stretch,
  stretch: Align.Stretch,
  center: Align.Center,
  baseline: Align.Baseline,
  'flex-start': Align.FlexStart,
  'flex-end': Align.FlexEnd,
};

const JUSTIFICATIONS: Record<string, Justify> = {
  normal: Justify.FlexStart,
  center: Justify.Center,
  'flex-start': Justify.FlexStart,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
};

/** Returns the declared length, with a percentage unresolved, or undefined for a keyword. */
function readLength(element: Element, property: string): number | `${number}%` | undefined {
  const length = element.computedStyleMap().get(property);
  if (!(length instanceof CSSUnitValue)) return undefined;
  return length.unit === 'percent' ? `${length.value}%` : length.value;
}

/** Copies the styles that size and position `element` within its parent. */
export function applyItemStyle(node: Node, element: Element): void {
  const style = getComputedStyle(element);
  node.setWidth(readLength(element, 'width'));
  node.setHeight(readLength(element, 'height'));
  node.setMinWidth(readLength(element, 'min-width') || undefined);
  node.setMinHeight(readLength(element, 'min-height') || undefined);
  node.setMaxWidth(readLength(element, 'max-width'));
  node.setMaxHeight(readLength(element, 'max-height'));
  node.setFlexBasis(readLength(element, 'flex-basis') ?? 'auto');
  node.setFlexGrow(Number(style.flexGrow));
  node.setFlexShrink(Number(style.flexShrink));
  node.setAlignSelf(ALIGNMENTS[style.alignSelf]);
  if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);

  const [ratioWidth, ratioHeight] = style.aspectRatio.split('/').map(Number);
  if (ratioWidth) node.setAspectRatio(ratioWidth / ratioHeight);

  for (const [side, edge] of Object.entries(EDGES)) {
    node.setMargin(edge, readLength(element, `margin-${side}`) ?? 'auto');
    node.setPadding(edge, readLength(element, `padding-${side}`));
    node.setBorder(edge, parseFloat(style.getPropertyValue(`border-${side}-width`)));
    node.setPosition(edge, readLength(element, side));
  }
}

/** Copies the styles that arrange the children of `element`. */
export function applyContainerStyle(node: Node, element: Element): void {
  const style = getComputedStyle(element);
  const isRow = style.display === 'flex' && style.flexDirection === 'row';
  node.setFlexDirection(isRow ? FlexDirection.Row : FlexDirection.Column);
  node.setFlexWrap(style.flexWrap === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setAlignItems(ALIGNMENTS[style.alignItems]);
  node.setAlignContent(ALIGNMENTS[style.alignContent]);
  node.setJustifyContent(JUSTIFICATIONS[style.justifyContent]);
  node.setGap(Gutter.Row, readLength(element, 'row-gap'));
  node.setGap(Gutter.Column, readLength(element, 'column-gap'));
  if (/auto|scroll/.test(style.overflow)) node.setOverflow(Overflow.Scroll);
}
