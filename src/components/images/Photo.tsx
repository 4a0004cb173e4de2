import { View, type ViewProps } from 'react-native';

import type { SpeciesImage } from '~/domain/portraits';

import { PackImage, type PackImageProps } from './PackImage';

interface PhotoProps
  extends
    Pick<ViewProps, 'className' | 'style' | 'children'>,
    Pick<PackImageProps, 'label' | 'failureMessage' | 'onError'> {
  image: SpeciesImage;
}

/** A photo is cropped to the box; a plate or drawing is shown whole on its paper colour. */
export function Photo({ image, className, style, children, ...imageProps }: PhotoProps) {
  return (
    <View
      className={className}
      style={[{ backgroundColor: image.placeholderColor, overflow: 'hidden' }, style]}
    >
      <PackImage
        file={image.file}
        contentFit={image.kind === 'photo' ? 'cover' : 'contain'}
        isOnPaper={image.kind !== 'photo'}
        {...imageProps}
      />
      {children}
    </View>
  );
}
