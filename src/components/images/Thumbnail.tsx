import { View } from 'react-native';

import type { Species } from '~/domain/catalog';

import { PackImage } from './PackImage';

export function Thumbnail({ species, size = 56 }: { species: Species; size?: number }) {
  return (
    <View
      className="overflow-hidden rounded-thumbnail bg-fieldFill"
      style={{ width: size, height: size }}
    >
      <PackImage file={species.thumbnailFile} />
    </View>
  );
}
