/** A swatch colour (`#RRGGBB`), or SVG path data that is stroked on a 24 grid. */
export type Pictogram = `#${string}` | `M${string}`;

/** By trait code, then by value code. */
export type PictogramsByTrait = Partial<Record<string, Partial<Record<string, Pictogram>>>>;
