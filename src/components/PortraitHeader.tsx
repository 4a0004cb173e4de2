import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SpeciesImage } from '~/domain/portraits';
import { useIsLargeText } from '~/theme/largeTextContext';

import { FocusedStatusBar } from './FocusedStatusBar';
import { BackButton } from './ui/NavigationBar';
import { Text } from './ui/Text';

const BAR_HEIGHT = 52;
// The foot of the picture, whose caption and buttons would collide with those of the header.
const CAPTION_HEIGHT = 72;
const GRADIENT_COLORS = ['#000000A6', '#00000000'] as const;

/** What lies beneath the header. Over `content` the header is opaque. */
export type Backdrop = 'photo' | 'paper' | 'content';

interface PortraitHeaderProps {
  title: string;
  backdrop: Backdrop;
  trailing?: ReactNode;
}

/** Floats over a full-bleed picture, and keeps Back and the status bar legible on any backdrop. */
export function PortraitHeader({ title, backdrop, trailing }: PortraitHeaderProps) {
  const { top } = useSafeAreaInsets();
  const isOpaque = backdrop === 'content';
  // Under large text few names fit in the bar.
  const hasTitle = !useIsLargeText() && isOpaque;
  return (
    <View
      className={clsx(
        'absolute inset-x-0 top-0 z-10 border-b',
        isOpaque ? 'border-divider bg-surface' : 'border-transparent bg-transparent',
      )}
      style={[{ paddingTop: top }, isOpaque ? styles.opaque : styles.transparent]}
    >
      {!isOpaque && <FocusedStatusBar style={backdrop === 'photo' ? 'light' : 'dark'} />}
      {backdrop === 'photo' && <LinearGradient colors={GRADIENT_COLORS} style={styles.gradient} />}
      <View className="flex-row items-center gap-2 px-3" style={styles.bar}>
        <BackButton isOverlay={!isOpaque} />
        {hasTitle && (
          <Text variant="headline" numberOfLines={2} className="flex-1 text-center">
            {title}
          </Text>
        )}
        <View className="ml-auto min-w-11">{trailing}</View>
      </View>
    </View>
  );
}

/** Keeps a loading or error state clear of the header. */
export function PortraitHeaderInset() {
  return <View style={{ height: useSafeAreaInsets().top + BAR_HEIGHT }} />;
}

/** `images` are the visible ones, or undefined while they load. */
export function getBackdrop(images: SpeciesImage[] | undefined, isPastPicture: boolean): Backdrop {
  if (!images || isPastPicture) return 'content';
  return images.every(({ kind }) => kind === 'photo') ? 'photo' : 'paper';
}

/** Tracks whether the picture at the top of a scroll view has scrolled up to its caption. */
export function usePictureScroll(pictureHeight: number) {
  const { top } = useSafeAreaInsets();
  const [isPastPicture, setIsPastPicture] = useState(false);
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsPastPicture(
      nativeEvent.contentOffset.y > pictureHeight - top - BAR_HEIGHT - CAPTION_HEIGHT,
    );
  return { isPastPicture, onScroll };
}

const styles = StyleSheet.create({
  opaque: { pointerEvents: 'auto' },
  transparent: { pointerEvents: 'box-none' },
  bar: { minHeight: BAR_HEIGHT, pointerEvents: 'box-none' },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
