import { clsx } from 'clsx';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from '~/components/images/Photo';
import { ZoomViewer } from '~/components/images/ZoomViewer';
import { SpeciesNames } from '~/components/SpeciesNames';
import type { Species } from '~/domain/catalog';
import { useSpeciesImages } from '~/hooks/usePortraits';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { SpeciesMarker } from './SpeciesMarker';

/** The cover images and the names of the two species. */
export function ComparisonHeader({ pair }: { pair: Species[] }) {
  const push = usePush();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View className="flex-row gap-0.5">
        {pair.map((species, index) => (
          <CoverImage key={species.id} species={species} index={index} />
        ))}
      </View>
      <View className={isLargeText ? 'py-1.5' : 'flex-row gap-0.5'}>
        {pair.map((species, index) => (
          <Pressable
            key={species.id}
            role="button"
            onPress={() => push('SpeciesPortrait', { speciesId: species.id })}
            className={clsx(
              'flex-row gap-3 active:bg-fieldFill',
              isLargeText ? 'items-center px-4 py-1.5' : 'flex-1 py-3',
            )}
          >
            {isLargeText && <SpeciesMarker index={index} />}
            <View className={clsx('flex-1', !isLargeText && 'pl-4 pr-1')}>
              <SpeciesNames species={species} />
            </View>
          </Pressable>
        ))}
      </View>
    </>
  );
}

function CoverImage({ species, index }: { species: Species; index: number }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { data: images } = useSpeciesImages(species.id);
  const [isZoomed, setIsZoomed] = useState(false);
  const closeZoom = useCallback(() => setIsZoomed(false), []);
  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={`${t('common.images.enlarge')}: ${species.scientificName}`}
        onPress={() => setIsZoomed(true)}
        className="aspect-[4/5] bg-fieldFill active:opacity-80"
      >
        {images && <Photo image={images[0]} className="flex-1" />}
        {isLargeText && (
          <View className="absolute bottom-2 left-2">
            <SpeciesMarker index={index} />
          </View>
        )}
      </Pressable>
      {isZoomed && images && <ZoomViewer images={images} initialIndex={0} onClose={closeZoom} />}
    </View>
  );
}
