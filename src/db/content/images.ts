import { groupBy } from '~/domain/groupBy';
import type { SpeciesImage } from '~/domain/portraits';
import type { SqlConnection, SqlValue } from '~/platform/sqlConnection';

type ImageRow = Omit<SpeciesImage, 'caption' | 'isQuizImage'> & {
  captionDe: string;
  captionEn: string;
  isQuizImage: number;
};

/** Reads from the table `image`. `clauses` are the JOIN, WHERE and ORDER BY that follow it. */
export async function selectImages(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<SpeciesImage[]> {
  const rows = await connection.getRows<ImageRow>(
    `SELECT image.id, image.species_id AS speciesId, file, kind, organ, caption_de AS captionDe,
       caption_en AS captionEn, credit, license, source_url AS sourceUrl,
       is_quiz_image AS isQuizImage, width, height, placeholder_color AS placeholderColor
     FROM image ${clauses}`,
    parameters,
  );
  return rows.map(({ captionDe, captionEn, isQuizImage, ...row }) => ({
    ...row,
    caption: { de: captionDe, en: captionEn },
    isQuizImage: isQuizImage === 1,
  }));
}

/** Returns the images in gallery order, cover first. */
export function readSpeciesImages(
  connection: SqlConnection,
  speciesId: number,
): Promise<SpeciesImage[]> {
  return selectImages(connection, 'WHERE species_id = ? ORDER BY position', [speciesId]);
}

export async function readQuizImagesBySpeciesId(
  connection: SqlConnection,
  speciesIds: number[],
): Promise<Map<number, SpeciesImage[]>> {
  const images = await selectImages(
    connection,
    'WHERE is_quiz_image AND species_id IN (SELECT value FROM json_each(?)) ORDER BY position',
    [JSON.stringify(speciesIds)],
  );
  return groupBy(images, (image) => image.speciesId);
}
