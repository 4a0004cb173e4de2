import { clsx } from 'clsx';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import type { SpeciesImage } from '~/domain/portraits';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ImageCaption } from './ImageCaption';
import { Photo } from './Photo';
import { ZoomViewer } from './ZoomViewer';
import { IconButton } from '../ui/IconButton';

// Keeps the base of a plate or drawing clear of the caption.
const CAPTION_INSET = 36;

interface PhotoGalleryProps {
  images: SpeciesImage[];
  height: number;
  /** Keeps plates and drawings clear of the status bar on a full-bleed screen. */
  topInset?: number;
  /** Hides everything that can name the species. */
  isAnonymous?: boolean;
  onImageError?: (image: SpeciesImage) => void;
  /** Called on each scroll event with the index of the image that fills most of the width. */
  onPageChange?: (pageIndex: number) => void;
}

/**
 * A full-width, swipeable gallery with caption, credit and zoom. Under large text the caption and
 * credit would cover the image, so they are left to the zoom and to an `ImageCaption` below.
 */
export function PhotoGallery(props: PhotoGalleryProps) {
  const { images, height, topInset = 0, isAnonymous = false, onImageError, onPageChange } = props;
  const { t } = useTranslation();
  const hasCaption = !useIsLargeText();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const closeZoom = useCallback(() => setIsZoomed(false), []);
  const clampIndex = (index: number) => Math.max(0, Math.min(index, images.length - 1));
  const currentIndex = clampIndex(pageIndex);
  const currentImage = images[currentIndex];

  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => {
          // The offset leaves the content's bounds while iOS bounces.
          const nearestIndex = clampIndex(Math.round(event.nativeEvent.contentOffset.x / width));
          setPageIndex(nearestIndex);
          onPageChange?.(nearestIndex);
        }}
      >
        {images.map((image, index) => (
          <Pressable
            key={image.id}
            role="button"
            aria-label={t('common.images.position', { position: index + 1, count: images.length })}
            onPress={() => setIsZoomed(true)}
            style={{
              width,
              height,
              paddingTop: image.kind === 'photo' ? 0 : topInset,
              paddingBottom:
                image.kind !== 'photo' && hasCaption && !isAnonymous ? CAPTION_INSET : 0,
              backgroundColor: image.placeholderColor,
            }}
          >
            {/* Only the neighbours of the current page are decoded. */}
            {Math.abs(index - currentIndex) <= 1 && (
              <Photo
                image={image}
                className="flex-1"
                failureMessage={t('common.images.unavailable')}
                onError={() => onImageError?.(image)}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <View
        className="absolute inset-x-0 bottom-0 flex-row items-end gap-2 p-3 pl-4"
        style={{ pointerEvents: 'box-none' }}
      >
        <View className="pointer-events-none flex-1 items-start gap-1.5">
          {images.length > 1 && <PageDots count={images.length} currentIndex={currentIndex} />}
          {hasCaption && (
            <View className="max-w-full rounded-photo bg-overlayFill px-2.5 py-1">
              <ImageCaption isOverlay image={currentImage} isAnonymous={isAnonymous} />
            </View>
          )}
        </View>
        <IconButton
          isOverlay
          icon="expand"
          label={t('common.images.enlarge')}
          onPress={() => setIsZoomed(true)}
        />
      </View>
      {isZoomed && (
        <ZoomViewer
          images={images}
          initialIndex={currentIndex}
          isAnonymous={isAnonymous}
          onClose={closeZoom}
        />
      )}
    </View>
  );
}

function PageDots({ count, currentIndex }: { count: number; currentIndex: number }) {
  return (
    <View aria-hidden className="flex-row gap-1 rounded-full bg-overlayFill px-2 py-1.5">
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 rounded-full bg-onOverlay',
            index === currentIndex ? 'w-3.5' : 'w-1.5 opacity-50',
          )}
        />
      ))}
    </View>
  );
}
