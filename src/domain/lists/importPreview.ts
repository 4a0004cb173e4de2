import { hasColumnTitle, type ImportRow } from './importRow';
import type { CellsMatch } from './matchCells';

export type MatchedRow = ImportRow & CellsMatch;

/** The ids of the species that the user picked, for each ambiguous row that was decided. */
export type Picks = ReadonlyMap<MatchedRow, readonly number[]>;

function isHeader({ status, cells }: MatchedRow): boolean {
  return status === 'unmatched' && hasColumnTitle(cells);
}

/** Drops the header of one sheet, its repetitions, and the title rows above it. */
export function dropHeadings(rows: MatchedRow[]): MatchedRow[] {
  const firstIndex = rows.findIndex((row) => row.status === 'matched' || isHeader(row));
  if (firstIndex < 0 || !isHeader(rows[firstIndex])) return rows;
  const headerText = rows[firstIndex].cells.join();
  return rows
    .slice(firstIndex + 1)
    .filter(({ status, cells }) => status !== 'unmatched' || cells.join() !== headerText);
}

/** Returns the distinct species that an import would save. */
export function getImportedSpeciesIds(rows: MatchedRow[], picks: Picks): number[] {
  const speciesIds = rows.flatMap((row) =>
    row.status === 'matched' ? row.candidates[0].id : (picks.get(row) ?? []),
  );
  return Array.from(new Set(speciesIds));
}

/** Returns the undecided rows for which one species is suggested. */
export function getSoleSuggestionRows(rows: MatchedRow[], picks: Picks): MatchedRow[] {
  return rows.filter(
    (row) => row.status === 'ambiguous' && row.candidates.length === 1 && !picks.has(row),
  );
}
