import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from '~/components/images/Photo';
import { ZoomViewer } from '~/components/images/ZoomViewer';
import { SpeciesNames } from '~/components/SpeciesNames';
import type { Species } from '~/domain/catalog';
import { useSpeciesImages } from '~/hooks/usePortraits';
import { usePush } from '~/navigation/routes';

/** One column of the comparison's header: the cover image and the names. */
export function ComparedSpecies({ species }: { species: Species }) {
  const { t } = useTranslation();
  const push = usePush();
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
      </Pressable>
      <Pressable
        role="button"
        onPress={() => push('SpeciesPortrait', { speciesId: species.id })}
        className="grow py-3 pl-4 pr-1 active:bg-fieldFill"
      >
        <SpeciesNames species={species} />
      </Pressable>
      {isZoomed && images && <ZoomViewer images={images} initialIndex={0} onClose={closeZoom} />}
    </View>
  );
}
