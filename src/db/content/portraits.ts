import type { Language, Taxon } from '~/domain/catalog';
import { groupBy } from '~/domain/groupBy';
import type { Difference, Lookalike, SpeciesPortrait, TaxonPortrait } from '~/domain/portraits';
import type { SqlConnection } from '~/platform/sqlConnection';

import { selectImages } from './images';

export async function readSpeciesPortrait(
  connection: SqlConnection,
  speciesId: number,
  language: Language,
): Promise<SpeciesPortrait> {
  const [row] = await connection.getRows<
    Omit<SpeciesPortrait, 'keyFeatures'> & { keyFeatures: string }
  >(
    `SELECT key_features AS keyFeatures, morphology, facts, warning,
       height_min_cm AS heightMinCm, height_max_cm AS heightMaxCm,
       flowering_first_month AS floweringFirstMonth, flowering_last_month AS floweringLastMonth,
       red_list_ch AS redListCh, red_list_de AS redListDe,
       origin_ch AS originCh, origin_de AS originDe
     FROM species JOIN species_text ON species_id = id WHERE id = ? AND language = ?`,
    [speciesId, language],
  );
  return { ...row, keyFeatures: JSON.parse(row.keyFeatures) };
}

export async function readTaxonPortrait(
  connection: SqlConnection,
  { rank, id }: Taxon,
  language: Language,
): Promise<TaxonPortrait> {
  const [{ intro, features }] = await connection.getRows<{ intro: string; features: string }>(
    `SELECT intro, features FROM ${rank}_text WHERE ${rank}_id = ? AND language = ?`,
    [id, language],
  );
  const images = await selectImages(
    connection,
    `JOIN ${rank}_image ON image_id = image.id WHERE ${rank}_id = ? ORDER BY ${rank}_image.position`,
    [id],
  );
  return { intro, features: JSON.parse(features), images };
}

/** Returns the look-alikes of a species, dangerous ones first. `ownState` describes `speciesId`. */
export async function readLookalikes(
  connection: SqlConnection,
  speciesId: number,
  language: Language,
): Promise<Lookalike[]> {
  const rows = await connection.getRows<
    Difference & { otherSpeciesId: number; isDangerous: number }
  >(
    `SELECT iif(first_species_id = ?1, second_species_id, first_species_id) AS otherSpeciesId,
       is_dangerous AS isDangerous, character,
       iif(first_species_id = ?1, first_text, second_text) AS ownState,
       iif(first_species_id = ?1, second_text, first_text) AS otherState
     FROM lookalike JOIN lookalike_difference ON lookalike_id = id
     WHERE ?1 IN (first_species_id, second_species_id) AND language = ?2
     ORDER BY is_dangerous DESC, id, position`,
    [speciesId, language],
  );
  return Array.from(
    groupBy(rows, (row) => row.otherSpeciesId),
    ([otherSpeciesId, pairRows]) => ({
      otherSpeciesId,
      isDangerous: pairRows[0].isDangerous === 1,
      differences: pairRows.map(({ character, ownState, otherState }) => ({
        character,
        ownState,
        otherState,
      })),
    }),
  );
}
