function createTaxon(overrides = {}) {
  return {
    rank: 'genus',
    id: 1,
    scientificName: 'Genus',
    synonyms: [],
    commonName: { de: 'Gattung', en: 'Genus' },
    levels: [],
    speciesIds: [],
    ...overrides,
  };
}

/** By default the only member of its genus and family. */
export function createSpecies({ id, genusId = id, familyId = genusId, ...overrides }) {
  return {
    id,
    scientificName: `Species ${id}`,
    author: null,
    germanChecklistName: null,
    synonyms: [],
    commonNameDe: `Art ${id}`,
    commonNameDeCh: `Art ${id}`,
    commonNameEn: null,
    family: createTaxon({ rank: 'family', id: familyId, scientificName: `Family ${familyId}` }),
    genus: createTaxon({ id: genusId, scientificName: `Genus ${genusId}` }),
    levels: ['L1'],
    isToxic: false,
    thumbnailFile: `thumbnails/${id}.webp`,
    traitValueIds: [],
    inapplicableTraitIds: [],
    ...overrides,
  };
}

/** A catalogue with one trait that has every value that `species` hold. */
export function createCatalog(species) {
  const valueIds = new Set(species.flatMap(({ traitValueIds }) => traitValueIds));
  return {
    species,
    speciesById: new Map(species.map((entry) => [entry.id, entry])),
    traits: [{ id: 1, values: Array.from(valueIds, (id) => ({ id, traitId: 1 })) }],
  };
}

export function createProgress(overrides = {}) {
  return {
    box: 1,
    dueAt: '2027-05-11',
    seen: 1,
    correct: 1,
    lastResult: 'right',
    lastAskedAt: '2027-05-10T08:00:00.000Z',
    lastImageId: null,
    ...overrides,
  };
}
