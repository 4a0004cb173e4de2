import { SearchHitRow } from '~/components/SearchHitRow';
import type { Species } from '~/domain/catalog';
import { getCommonName } from '~/domain/commonName';
import type { SearchHit } from '~/domain/search/searchIndex';
import type { SpeciesSort } from '~/domain/search/sortSpecies';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useIsLargeText } from '~/theme/largeTextContext';

interface SpeciesHitRowProps {
  hit: SearchHit<Species>;
  sort: SpeciesSort;
  onPress: () => void;
}

export function SpeciesHitRow(props: SpeciesHitRowProps) {
  const species = props.hit.item;
  return (
    <SearchHitRow
      {...props}
      commonName={getCommonName(species, useNamePreference())}
      detail={useIsLargeText() ? undefined : species.family.scientificName}
      thumbnailSpecies={species}
    />
  );
}
