import { clsx } from 'clsx';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SpeciesImage } from '~/domain/portraits';
import { useAdapters } from '~/hooks/useAdapters';
import { useInstalledPack } from '~/hooks/useContent';
import { useIsLargeText } from '~/theme/largeTextContext';
import { ThemeScope } from '~/theme/ThemeScope';

import { ImageCaption } from './ImageCaption';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

// A longer credit scrolls, so that most of the image stays visible.
const MAX_FOOTER_HEIGHT_FRACTION = 0.35;

interface ZoomViewerProps {
  images: SpeciesImage[];
  initialIndex: number;
  /** Hides the caption and the source link, which can name the species. */
  isAnonymous?: boolean;
  onClose: () => void;
}

/** Shows images full screen with their credits for as long as it is mounted. */
export function ZoomViewer({ images, initialIndex, isAnonymous, onClose }: ZoomViewerProps) {
  const { ImageViewer } = useAdapters();
  const { getImageUri } = useInstalledPack();
  useEffect(() => Keyboard.dismiss(), []);
  const uris = useMemo(() => images.map(({ file }) => getImageUri(file)), [images, getImageUri]);
  const Header = useCallback(() => <ViewerHeader onClose={onClose} />, [onClose]);
  const Footer = useCallback(
    ({ imageIndex }: { imageIndex: number }) => (
      <ViewerFooter image={images[imageIndex]} isAnonymous={isAnonymous} />
    ),
    [images, isAnonymous],
  );
  return <ImageViewer {...{ uris, initialIndex, Header, Footer, onClose }} />;
}

function ViewerHeader({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <ThemeScope>
      <View className="items-end px-3" style={{ paddingTop: top + 8 }}>
        <IconButton isOverlay icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </ThemeScope>
  );
}

function ViewerFooter({ image, isAnonymous }: { image: SpeciesImage; isAnonymous?: boolean }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_FOOTER_HEIGHT_FRACTION;
  const isLargeText = useIsLargeText();
  const { sourceUrl } = image;
  return (
    <ThemeScope>
      <View className="bg-overlayFill" style={{ paddingBottom: bottom }}>
        <ScrollView
          style={{ maxHeight }}
          contentContainerClassName={clsx(
            'px-4 py-3',
            !isLargeText && 'flex-row items-center gap-3',
          )}
        >
          <View className={clsx(!isLargeText && 'flex-1')}>
            <ImageCaption isOverlay image={image} isAnonymous={isAnonymous} />
            {image.kind !== 'drawing' && (
              <Text variant="micro" color="onOverlay">
                {t('common.images.edited')}
              </Text>
            )}
          </View>
          {!isAnonymous && sourceUrl && (
            <Pressable
              role="link"
              onPress={() => void Linking.openURL(sourceUrl)}
              className="min-h-11 min-w-11 justify-center active:opacity-60"
            >
              <Text variant="labelStrong" color="toastAction">
                {t('common.images.openSource')}
              </Text>
            </Pressable>
          )}
        </ScrollView>
      </View>
    </ThemeScope>
  );
}
