import type { Taxon } from '~/domain/catalog';
import { getTaxonCommonName } from '~/domain/commonName';
import { useNamePreference } from '~/hooks/useNamePreference';

import { ScientificName } from './ScientificName';
import { Text } from './ui/Text';

/** The common name of a family or genus above its scientific name. */
export function TaxonNames({ taxon }: { taxon: Taxon }) {
  return (
    <>
      <Text variant="bodyLarge">{getTaxonCommonName(taxon, useNamePreference())}</Text>
      <ScientificName name={taxon.scientificName} isUpright={taxon.rank === 'family'} />
    </>
  );
}
