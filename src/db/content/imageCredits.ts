import type { SpeciesImage } from '~/domain/portraits';
import type { SqlConnection } from '~/platform/sqlConnection';

import { selectImages } from './images';

export interface ImageCredits {
  /** Photos and plates, by scientific name and then in gallery order. */
  libraryImages: SpeciesImage[];
  /** Florula's own drawings share one credit. */
  drawingCount: number;
}

export async function readImageCredits(connection: SqlConnection): Promise<ImageCredits> {
  const libraryImages = await selectImages(
    connection,
    `JOIN species ON species.id = image.species_id WHERE kind != 'drawing'
     ORDER BY sci_name, position`,
    [],
  );
  const [{ drawingCount }] = await connection.getRows<{ drawingCount: number }>(
    "SELECT count(*) AS drawingCount FROM image WHERE kind = 'drawing'",
  );
  return { libraryImages, drawingCount };
}
