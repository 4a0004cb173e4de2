import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  getBackdrop,
  PortraitHeader,
  PortraitHeaderInset,
  usePictureScroll,
} from '~/components/PortraitHeader';
import { SpeciesRow } from '~/components/SpeciesRow';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { findTaxon, getSpeciesByIds } from '~/domain/catalog';
import { getTaxonCommonName } from '~/domain/commonName';
import { isInLevel } from '~/domain/search/listResults';
import { useCatalog } from '~/hooks/useContent';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useTaxonPortrait } from '~/hooks/usePortraits';
import { useStartSession } from '~/hooks/useStartSession';
import type { ScreenProps } from '~/navigation/routes';

import { MembersHeader } from './portrait/MembersHeader';
import { TaxonDescription } from './portrait/TaxonDescription';
import { TaxonMosaic } from './portrait/TaxonMosaic';

const MOSAIC_HEIGHT_FRACTION = 0.38;

export function TaxonPortraitScreen({ route }: ScreenProps<'TaxonPortrait'>) {
  const { rank, scientificName } = route.params;
  const { t } = useTranslation();
  const catalog = useCatalog();
  const startSession = useStartSession();
  const taxon = findTaxon(catalog, rank, scientificName)!;
  const portraitQuery = useTaxonPortrait(taxon);
  const [level, setLevel] = useState(route.params.level ?? null);
  const mosaicHeight = Math.round(useWindowDimensions().height * MOSAIC_HEIGHT_FRACTION);
  const { isPastPicture, onScroll } = usePictureScroll(mosaicHeight);

  const members = getSpeciesByIds(catalog, taxon.speciesIds);
  const shownMembers = members.filter((species) => isInLevel(species, level));
  const isFiltered = shownMembers.length < members.length;
  const trainMembers = () =>
    startSession({
      scope: isFiltered
        ? { kind: 'species', speciesIds: shownMembers.map(({ id }) => id) }
        : { kind: 'taxon', rank, scientificName },
    });

  return (
    <Screen isFullBleed>
      <PortraitHeader
        title={getTaxonCommonName(taxon, useNamePreference())}
        backdrop={getBackdrop(portraitQuery.data?.images, isPastPicture)}
      />
      {!portraitQuery.data && <PortraitHeaderInset />}
      <QueryView query={portraitQuery}>
        {(portrait) => (
          <FlashList
            data={shownMembers}
            keyExtractor={({ id }) => String(id)}
            maintainVisibleContentPosition={{ disabled: true }}
            onScroll={onScroll}
            scrollEventThrottle={16}
            ListHeaderComponent={
              <>
                <TaxonMosaic images={portrait.images} height={mosaicHeight} />
                <TaxonDescription {...{ taxon, portrait, members }} />
                <MembersHeader {...{ taxon, members, level }} onLevelChange={setLevel} />
              </>
            }
            renderItem={({ item }) => <SpeciesRow species={item} />}
          />
        )}
      </QueryView>
      <ActionBar hasDivider>
        <Button
          className="grow"
          icon="play"
          label={
            isFiltered
              ? t('taxa.trainMembers', { count: shownMembers.length })
              : t(`taxa.train.${rank}`)
          }
          onPress={trainMembers}
        />
      </ActionBar>
    </Screen>
  );
}
