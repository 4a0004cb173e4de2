import { Image } from 'expo-image';
import { useEffect } from 'react';

import type { SpeciesImage } from '~/domain/portraits';

import { useInstalledPack } from './useContent';

/** Decodes `image` ahead of the moment it is shown. */
export function usePrefetchedImage(image: SpeciesImage | undefined): void {
  const { getImageUri } = useInstalledPack();
  useEffect(() => {
    if (image) void Image.prefetch(getImageUri(image.file), 'memory');
  }, [image, getImageUri]);
}
