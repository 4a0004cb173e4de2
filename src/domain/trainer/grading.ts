import type { Catalog, ExamFormat, Species, Taxon } from '../catalog';
import type { Scope } from './scope';
import { isOneTypoApart } from '../names/isOneTypoApart';
import { getNameIndex, type NameTable, type NameTables } from '../names/nameIndex';
import { parseScientificName } from '../names/parseScientificName';

export type GradingRules = Pick<
  ExamFormat,
  'speciesPoints' | 'genusPoints' | 'familyPoints' | 'acceptsGermanNames'
>;

export interface NameGrade {
  isCorrect: boolean;
  /** The name that was meant, if the text passed with a typo. */
  correctedSpelling: string | null;
}

export interface WrittenAnswer {
  speciesText: string;
  familyText: string;
}

export interface WrittenGrade {
  species: NameGrade;
  family: NameGrade;
  /** The species is wrong, but its genus is right. */
  isGenusOnly: boolean;
  /** The species that the text names, whether or not it is the right one. */
  namedSpecies: Species | null;
  speciesPoints: number;
  familyPoints: number;
}

const WRONG: NameGrade = { isCorrect: false, correctedSpelling: null };

/** A level is graded as its exam is. Any other scope also accepts German names. */
export function getGradingRules(scope: Scope, catalog: Catalog): GradingRules {
  if (scope.kind === 'level') return catalog.levels[scope.level].examFormat;
  return { ...catalog.levels.L1.examFormat, acceptsGermanNames: true };
}

/** Returns the points of a `WrittenGrade`, or the maximum for one question under `GradingRules`. */
export function sumPoints(points: Pick<WrittenGrade, 'speciesPoints' | 'familyPoints'>): number {
  return points.speciesPoints + points.familyPoints;
}

export function gradeWrittenAnswer(
  { speciesText, familyText }: WrittenAnswer,
  target: Species,
  catalog: Catalog,
  rules: GradingRules,
): WrittenGrade {
  const tables = selectTables(getNameIndex(catalog).species, rules);
  const species = gradeName(speciesText, target, tables);
  const namedSpecies = species.isCorrect
    ? target
    : (tables.flatMap((table) => table.findItems(speciesText)).at(0) ?? null);
  const isGenusOnly =
    !species.isCorrect &&
    (namedSpecies?.genus.id === target.genus.id ||
      gradeGenus(speciesText, target, catalog, rules).isCorrect);
  const family = gradeTaxonName(familyText, target.family, catalog, rules);

  const partialPoints = isGenusOnly ? rules.genusPoints : 0;
  return {
    species,
    family,
    isGenusOnly,
    namedSpecies,
    speciesPoints: species.isCorrect ? rules.speciesPoints : partialPoints,
    familyPoints: family.isCorrect ? rules.familyPoints : 0,
  };
}

/** Grades the first word of `text`. The genus of the German checklist's name counts as well. */
export function gradeGenus(
  text: string,
  target: Species,
  catalog: Catalog,
  rules: GradingRules,
): NameGrade {
  const [genusText = ''] = parseScientificName(text);
  const [checklistGenus] = parseScientificName(target.germanChecklistName ?? '');
  if (genusText === checklistGenus) return { isCorrect: true, correctedSpelling: null };
  const grade = gradeTaxonName(genusText, target.genus, catalog, rules);
  return grade.isCorrect ? grade : gradeTaxonName(text, target.genus, catalog, rules);
}

export function gradeTaxonName(
  text: string,
  target: Taxon,
  catalog: Catalog,
  rules: GradingRules,
): NameGrade {
  return gradeName(text, target, selectTables(getNameIndex(catalog)[target.rank], rules));
}

function selectTables<Item>(tables: NameTables<Item>, rules: GradingRules): NameTable<Item>[] {
  return rules.acceptsGermanNames ? [tables.scientific, tables.german] : [tables.scientific];
}

/** One typo passes, unless the text is a valid name of something else. */
function gradeName<Item extends { id: number }>(
  text: string,
  target: Item,
  tables: NameTable<Item>[],
): NameGrade {
  const namedItems = tables.flatMap((table) => table.findItems(text));
  if (namedItems.length > 0) {
    return { isCorrect: namedItems.some(({ id }) => id === target.id), correctedSpelling: null };
  }
  for (const { foldText, getNames } of tables) {
    const name = getNames(target).find((name) => isOneTypoApart(foldText(text), foldText(name)));
    if (name) return { isCorrect: true, correctedSpelling: name };
  }
  return WRONG;
}
