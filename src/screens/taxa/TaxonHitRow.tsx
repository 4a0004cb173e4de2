import { useTranslation } from 'react-i18next';

import { SearchHitRow } from '~/components/SearchHitRow';
import { getSpeciesByIds, type LevelCode, type Taxon } from '~/domain/catalog';
import { getTaxonCommonName } from '~/domain/commonName';
import { isInLevel } from '~/domain/search/listResults';
import type { SearchHit } from '~/domain/search/searchIndex';
import type { SpeciesSort } from '~/domain/search/sortSpecies';
import { useCatalog } from '~/hooks/useContent';
import { useNamePreference } from '~/hooks/useNamePreference';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

interface TaxonHitRowProps {
  hit: SearchHit<Taxon>;
  level: LevelCode | null;
  sort: SpeciesSort;
}

export function TaxonHitRow({ hit, level, sort }: TaxonHitRowProps) {
  const { t } = useTranslation();
  const push = usePush();
  const { rank, scientificName, speciesIds } = hit.item;
  const members = getSpeciesByIds(useCatalog(), speciesIds).filter((species) =>
    isInLevel(species, level),
  );
  // The member that belongs to the most levels is the most familiar one.
  const thumbnailSpecies = members.reduce((best, species) =>
    species.levels.length > best.levels.length ? species : best,
  );
  const hasFamilyName = !useIsLargeText() && rank === 'genus';
  const countLabel = t('common.speciesCount', { count: members.length });
  return (
    <SearchHitRow
      hit={hit}
      sort={sort}
      commonName={getTaxonCommonName(hit.item, useNamePreference())}
      detail={
        hasFamilyName ? `${thumbnailSpecies.family.scientificName} · ${countLabel}` : countLabel
      }
      thumbnailSpecies={thumbnailSpecies}
      onPress={() => push('TaxonPortrait', { rank, scientificName, level: level ?? undefined })}
    />
  );
}
