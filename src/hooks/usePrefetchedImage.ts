import { Image } from 'expo-image';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { SpeciesImage } from '~/domain/portraits';

import { useInstalledPack } from './useContent';

/** Decodes `image` ahead of the moment it is shown. */
export function usePrefetchedImage(image: SpeciesImage | undefined): void {
  const { getImageUri } = useInstalledPack();
  useEffect(() => {
    // On Android `prefetch` treats each URI as HTTP, and logs an exception for a file.
    if (image && Platform.OS !== 'android') void Image.prefetch(getImageUri(image.file), 'memory');
  }, [image, getImageUri]);
}
