import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import type { RecordCounts } from '~/db/user/recordCounts';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDateTime } from '~/i18n/formatDateTime';

import { RecordCountRows } from './RecordCountRows';
import type { RestorePreview } from './useBackupActions';

interface RestoreSheetProps {
  preview: RestorePreview;
  currentCounts: RecordCounts | undefined;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreSheet({ preview, currentCounts, onConfirm, onClose }: RestoreSheetProps) {
  const { t } = useTranslation();
  const date = formatDateTime(new Date(preview.backup.createdAt), 'dateTime', useLanguage());
  return (
    <Sheet title={t('more.backup.previewTitle')} onClose={onClose}>
      <Text color="textMuted" className="px-4 pb-1">
        {t('more.backup.previewDate', { date })}
      </Text>
      <RecordCountRows counts={preview.counts} currentCounts={currentCounts} />
      <View className="gap-2 px-4 pt-4">
        <Text color="textSecondary" className="pb-2">
          {t('more.backup.previewWarning')}
        </Text>
        <Button variant="destructive" label={t('more.backup.confirm')} onPress={onConfirm} />
        <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
