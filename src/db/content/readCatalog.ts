import {
  type Catalog,
  type Level,
  LEVEL_CODES,
  type LevelCode,
  type Species,
  type Taxon,
  type TaxonRank,
} from '~/domain/catalog';
import { groupBy } from '~/domain/groupBy';
import type { SqlConnection } from '~/platform/sqlConnection';

import { readJsonRows } from './readJsonRows';
import { readTraits } from './readTraits';

type SpeciesRow = Omit<Species, 'family' | 'genus'> & {
  familyId: number;
  genusId: number;
};
type TaxonRow = Pick<Taxon, 'id' | 'scientificName' | 'synonyms' | 'commonName'>;

/** Rejects if the database lacks a table or column that the catalogue needs. */
export async function readCatalog(connection: SqlConnection): Promise<Catalog> {
  const speciesRows = await readSpeciesRows(connection);
  const families = await readTaxa(connection, 'family', speciesRows);
  const genera = await readTaxa(connection, 'genus', speciesRows);
  const familiesById = new Map(families.map((family) => [family.id, family]));
  const generaById = new Map(genera.map((genus) => [genus.id, genus]));

  const species = speciesRows.map(({ familyId, genusId, ...row }) => ({
    ...row,
    levels: LEVEL_CODES.filter((level) => row.levels.includes(level)),
    family: familiesById.get(familyId)!,
    genus: generaById.get(genusId)!,
  }));
  return {
    levels: await readLevels(connection),
    species,
    speciesById: new Map(species.map((entry) => [entry.id, entry])),
    families,
    genera,
    traits: await readTraits(connection),
  };
}

function readSpeciesRows(connection: SqlConnection): Promise<SpeciesRow[]> {
  const selectArray = (column: string, table: string) =>
    `json((SELECT json_group_array(${column}) FROM ${table} WHERE species_id = species.id))`;
  return readJsonRows(
    connection,
    `'id', id, 'scientificName', sci_name, 'author', author,
     'germanChecklistName', german_checklist_name, 'commonNameDe', common_name_de,
     'commonNameDeCh', common_name_de_ch, 'commonNameEn', common_name_en,
     'familyId', family_id, 'genusId', genus_id, 'isToxic', ${selectBoolean('is_toxic')},
     'thumbnailFile', thumbnail_file,
     'synonyms', ${selectArray('name ORDER BY position', 'species_synonym')},
     'levels', ${selectArray('level_code', 'species_level')},
     'traitValueIds', ${selectArray('trait_value_id', 'species_trait')},
     'inapplicableTraitIds', ${selectArray('trait_id', 'species_inapplicable_trait')}`,
    'species',
    'sci_name',
  );
}

async function readTaxa(
  connection: SqlConnection,
  rank: TaxonRank,
  speciesRows: SpeciesRow[],
): Promise<Taxon[]> {
  const synonyms =
    rank === 'family'
      ? 'json((SELECT json_group_array(name) FROM family_synonym WHERE family_id = family.id))'
      : 'json_array()';
  const rows = await readJsonRows<TaxonRow>(
    connection,
    `'id', id, 'scientificName', sci_name, 'synonyms', ${synonyms},
     'commonName', json((SELECT json_group_object(language, common_name) FROM ${rank}_text
                         WHERE ${rank}_id = ${rank}.id))`,
    rank,
    'sci_name',
  );
  const membersByTaxonId = groupBy(speciesRows, (species) => species[`${rank}Id`]);
  return rows.map((row) => {
    const members = membersByTaxonId.get(row.id) ?? [];
    return {
      ...row,
      rank,
      levels: LEVEL_CODES.filter((level) => members.some(({ levels }) => levels.includes(level))),
      speciesIds: members.map(({ id }) => id),
    };
  });
}

async function readLevels(connection: SqlConnection): Promise<Record<LevelCode, Level>> {
  const levels = await readJsonRows<Level>(
    connection,
    `'code', code, 'certificateName', certificate_name, 'speciesCount', species_count,
     'isApproximate', ${selectBoolean('is_approximate')},
     'examFormat', json_object(
       'questionCount', question_count, 'timeLimitSeconds', time_limit_seconds,
       'speciesPoints', species_points, 'genusPoints', genus_points, 'familyPoints', family_points,
       'passPercent', pass_percent, 'distinctionPercent', distinction_percent,
       'acceptsGermanNames', ${selectBoolean('accepts_german_names')},
       'isPractice', ${selectBoolean('is_practice')})`,
    'level JOIN exam_format ON level_code = code',
    'code',
  );
  return Object.fromEntries(levels.map((level) => [level.code, level])) as Catalog['levels'];
}

function selectBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}
