import { clsx } from 'clsx';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Photo } from '~/components/images/Photo';
import { ZoomViewer } from '~/components/images/ZoomViewer';
import { ScientificName } from '~/components/ScientificName';
import type { SpeciesImage } from '~/domain/portraits';
import { useCatalog } from '~/hooks/useContent';
import { useIsLargeText } from '~/theme/largeTextContext';

interface TaxonMosaicProps {
  images: SpeciesImage[];
  height: number;
}

/** One large and two small images of member species. Each opens the zoom, which has its credit. */
export function TaxonMosaic({ images, height }: TaxonMosaicProps) {
  const { top } = useSafeAreaInsets();
  const { speciesById } = useCatalog();
  const [zoomIndex, setZoomIndex] = useState<number | null>(null);
  const closeZoom = useCallback(() => setZoomIndex(null), []);
  const namedImages = useMemo(
    () =>
      images.map((image) => {
        const name = speciesById.get(image.speciesId)!.scientificName;
        const caption = { de: `${name}: ${image.caption.de}`, en: `${name}: ${image.caption.en}` };
        return { ...image, name, caption };
      }),
    [images, speciesById],
  );
  const [largeTile, ...smallTiles] = namedImages.map((image, index) => (
    <MosaicTile
      key={image.id}
      image={image}
      name={image.name}
      onPress={() => setZoomIndex(index)}
    />
  ));
  // The status bar has one style, so it lies on photos only if all images are photos.
  const paperColor = images.find(({ kind }) => kind !== 'photo')?.placeholderColor;
  const getColumnStyle = ({ kind, placeholderColor }: SpeciesImage) =>
    paperColor !== undefined && {
      paddingTop: top,
      backgroundColor: kind === 'photo' ? paperColor : placeholderColor,
    };

  return (
    <View className="flex-row gap-0.5" style={{ height }}>
      <View className="flex-[3]" style={getColumnStyle(images[0])}>
        {largeTile}
      </View>
      <View className="flex-[2]" style={getColumnStyle(images[1])}>
        <View className="flex-1 gap-0.5 bg-surface">{smallTiles}</View>
      </View>
      {zoomIndex !== null && (
        <ZoomViewer images={namedImages} initialIndex={zoomIndex} onClose={closeZoom} />
      )}
    </View>
  );
}

interface MosaicTileProps {
  image: SpeciesImage;
  name: string;
  onPress: () => void;
}

function MosaicTile({ image, name, onPress }: MosaicTileProps) {
  const { t } = useTranslation();
  const isPhoto = image.kind === 'photo';
  // Under large text the name would cover the image, so only the zoom shows it.
  const hasName = !useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={t('taxa.enlarge', { name })}
      onPress={onPress}
      className="flex-1 active:opacity-80"
    >
      <View className="flex-1" style={{ backgroundColor: image.placeholderColor }}>
        <Photo image={image} className="flex-1" />
        {hasName && (
          <View
            className={clsx(
              'px-2',
              isPhoto
                ? 'absolute bottom-0 left-0 max-w-full rounded-tr-photo bg-overlayFill py-0.5'
                : 'items-center pb-1.5',
            )}
          >
            <ScientificName
              name={name}
              variant="scientificSmall"
              color={isPhoto ? 'onOverlay' : 'onPaper'}
              className={clsx('max-w-full', !isPhoto && 'text-center')}
            />
          </View>
        )}
      </View>
    </Pressable>
  );
}
