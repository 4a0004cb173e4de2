import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { ImageViewerProps } from '../nativeViews';

export function ImageViewer({ uris, initialIndex, Header, Footer, onClose }: ImageViewerProps) {
  const images = useMemo(() => uris.map((uri) => ({ uri })), [uris]);
  return (
    <>
      <StatusBar style="light" />
      <ImageViewing
        visible
        images={images}
        imageIndex={initialIndex}
        HeaderComponent={Header}
        FooterComponent={Footer}
        onRequestClose={onClose}
      />
    </>
  );
}
