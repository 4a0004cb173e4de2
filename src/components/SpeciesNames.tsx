import type { Species } from '~/domain/catalog';
import { getCommonName } from '~/domain/commonName';
import { useNamePreference } from '~/hooks/useNamePreference';

import { ScientificName } from './ScientificName';
import { Text } from './ui/Text';

/** The common name above the scientific name. */
export function SpeciesNames({ species }: { species: Species }) {
  return (
    <>
      <Text variant="bodyLarge">{getCommonName(species, useNamePreference())}</Text>
      <ScientificName name={species.scientificName} />
    </>
  );
}
