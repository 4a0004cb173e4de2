import { SpeciesNames } from '~/components/SpeciesNames';
import { TaxonNames } from '~/components/TaxonNames';
import type { Species } from '~/domain/catalog';
import { getAskedTaxon } from '~/domain/trainer/question';
import type { Subject } from '~/domain/trainer/sessionSetup';

/** The names of `species`, or of its family or genus if the question asks for that. */
export function SubjectNames({ species, subject }: { species: Species; subject: Subject }) {
  if (subject === 'species') return <SpeciesNames species={species} />;
  return <TaxonNames taxon={getAskedTaxon(species, subject)} />;
}
