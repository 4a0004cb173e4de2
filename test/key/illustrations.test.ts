import { findPictogram, PICTOGRAMS } from '~/components/pictograms/findPictogram';
import { readTraitHelp } from '~/db/content/traitHelp';
import { getChoiceCode } from '~/domain/key/keyAnswers';

import { loadCatalog, openContentDatabase } from '../../dev/databases';

// Their values are quantities, seasons, smells, textures, or the mere presence of a part.
const TEXT_ONLY_TRAIT_CODES = `
  height life_span scent flowering_month flower_size flower_count stamen_count style_count
  flower_sex flowering_stage ray_count receptacle_scales umbel_ray_count umbel_bracteoles
  spikelet_florets spikelet_length stigma_count leaf_length leaf_texture leaflet_count
  leaf_persistence blade_width stalk_scales utricle_hairs habitat altitude soil_moisture
  soil_reaction light inflorescence_size`.split(/\s+/);

let catalog;
let choices;
beforeAll(async () => {
  catalog = await loadCatalog();
  choices = catalog.traits.flatMap((trait) =>
    trait.values.map((value) => ({ trait, value, code: getChoiceCode(trait, value) })),
  );
});

async function readAllHelp() {
  const connection = await openContentDatabase();
  return Promise.all(catalog.traits.map(({ id }) => readTraitHelp(connection, id, 'en')));
}

it('has a pictogram for every value that concerns shape or colour', () => {
  const missingCodes = choices
    .filter(({ trait }) => !TEXT_ONLY_TRAIT_CODES.includes(trait.code))
    .filter(({ trait, value }) => !findPictogram(trait, value))
    .map(({ code }) => code);

  expect(missingCodes).toEqual([]);
});

it('has no pictogram for a value that the content lacks', () => {
  const pictogramCodes = Object.entries(PICTOGRAMS).flatMap(([traitCode, pictograms]) =>
    Object.keys(pictograms).map((valueCode) => `${traitCode}.${valueCode}`),
  );

  expect(choices.map(({ code }) => code)).toEqual(expect.arrayContaining(pictogramCodes));
});

it('has different pictograms for the values of one trait', () => {
  for (const pictograms of Object.values(PICTOGRAMS).map(Object.values)) {
    expect([...new Set(pictograms)]).toEqual(pictograms);
  }
});

it('has example images for every trait', async () => {
  const exampleCounts = (await readAllHelp()).map(({ examples }) => examples.length);

  expect(Math.min(...exampleCounts)).toBeGreaterThan(0);
});

it('illustrates each value with a species that holds it', async () => {
  const examples = (await readAllHelp()).flatMap((help) => help.examples);

  for (const { valueId, image } of examples) {
    expect(catalog.speciesById.get(image.speciesId).traitValueIds).toContain(valueId);
  }
});
