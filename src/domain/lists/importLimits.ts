export const MAX_IMPORT_MEGABYTES = 2;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
/** Rows without text do not count. */
export const MAX_IMPORT_ROW_COUNT = 10_000;
/** Room for MAX_IMPORT_ROW_COUNT names on one line, each of which becomes a row. */
const MAX_LINE_LENGTH = 30 * MAX_IMPORT_ROW_COUNT;
/** The XML of 10,000 rows in 20 columns is about 10 MB. */
export const MAX_INFLATED_BYTES = 16 * 1024 * 1024;

export type ImportErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'workbookTooLarge'
  | 'oldWorkbook'
  | 'unreadableWorkbook'
  | 'notText'
  | 'empty';

/** A refusal of the input. `code` selects the message that the user sees. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge', `sizeBytes is ${sizeBytes}; limit ${MAX_IMPORT_BYTES}`);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportError('tooManyRows', `rowCount is ${rowCount}; limit ${MAX_IMPORT_ROW_COUNT}`);
  }
}

export function assertLineLength({ length }: string): void {
  if (length > MAX_LINE_LENGTH) {
    throw new ImportError('tooManyRows', `Line has length ${length}; limit ${MAX_LINE_LENGTH}`);
  }
}
