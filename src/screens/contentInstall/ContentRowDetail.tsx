import { Text } from '~/components/ui/Text';
import { useInstalledPack } from '~/hooks/useContent';
import { useLanguage } from '~/hooks/useLanguage';

import { formatByteSize } from './formatByteSize';

export function ContentRowDetail() {
  const { manifest } = useInstalledPack();
  return <Text color="textMuted">{formatByteSize(manifest.totalBytes, useLanguage())}</Text>;
}
