import { clsx } from 'clsx';
import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInstalledPack } from '~/hooks/useContent';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface PackImageProps {
  file: string;
  /** Without a label the image is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Shown with the placeholder if the image fails to load. */
  failureMessage?: string;
  /** The placeholder then keeps the parent's paper colour, in both themes. */
  isOnPaper?: boolean;
  onError?: () => void;
}

/** Fills its parent with an image of the content pack, or with a placeholder if that fails. */
export function PackImage(props: PackImageProps) {
  const { file, label = '', contentFit = 'cover', failureMessage, isOnPaper, onError } = props;
  const { getImageUri } = useInstalledPack();
  const [failedFile, setFailedFile] = useState<string | null>(null);

  if (failedFile === file) {
    const color = isOnPaper ? 'onPaper' : 'textMuted';
    return (
      <View
        className={clsx(
          'absolute inset-0 items-center justify-center gap-2 px-4',
          !isOnPaper && 'bg-fieldFill',
        )}
      >
        <Icon name="leaf-outline" size={failureMessage ? 40 : 22} color={color} />
        {failureMessage && (
          <Text color={color} className="max-w-full text-center">
            {failureMessage}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      source={{ uri: getImageUri(file) }}
      // Blanks the view when the file changes; it would otherwise show the previous plant.
      recyclingKey={file}
      // The file is on the device already, so a disk cache would only store it twice.
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
      onError={() => {
        setFailedFile(file);
        onError?.();
      }}
    />
  );
}
