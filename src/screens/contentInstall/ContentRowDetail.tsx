import { useTranslation } from 'react-i18next';

import { Text } from '~/components/ui/Text';
import { useInstalledPack } from '~/hooks/useContent';
import { useContentState } from '~/hooks/useContentStore';
import { useLanguage } from '~/hooks/useLanguage';
import { getPendingAction } from '~/stores/contentState';

import { formatByteSize } from './formatByteSize';

/** The size of the content, or what waits for the user on the content screen. */
export function ContentRowDetail() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { manifest } = useInstalledPack();
  const pendingAction = useContentState(getPendingAction);
  if (!pendingAction) {
    return <Text color="textMuted">{formatByteSize(manifest.totalBytes, language)}</Text>;
  }
  return (
    <Text variant="label" color="primary" className="shrink">
      {t(`install.row.${pendingAction}`)}
    </Text>
  );
}
