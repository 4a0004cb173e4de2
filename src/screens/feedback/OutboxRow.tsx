import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { deleteOutboxEntry, requeueFeedback } from '~/db/user/outbox';
import { MAX_SEND_ATTEMPTS, type OutboxEntry } from '~/domain/outbox';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useLanguage } from '~/hooks/useLanguage';
import { useUserWrite } from '~/hooks/useUserWrite';
import { formatDateTime } from '~/i18n/formatDateTime';
import { requestConfirmation } from '~/stores/confirmationStore';

const STATUS_STYLES = {
  queued: { icon: 'time', color: 'warning' },
  sent: { icon: 'checkmark-circle', color: 'primary' },
  failed: { icon: 'alert-circle', color: 'danger' },
} as const;

interface OutboxRowProps {
  entry: OutboxEntry;
  isOnline: boolean;
}

export function OutboxRow({ entry, isOnline }: OutboxRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { icon, color } = STATUS_STYLES[entry.status];
  const statusLabel = t(`feedback.outbox.statuses.${entry.status}`);
  useAnnouncement(statusLabel, { isChangeOnly: true });
  return (
    <View className="ml-4 gap-1.5 border-b border-divider py-3 pr-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-1.5">
          <Icon name={icon} size={16} color={color} />
          <Text variant="labelStrong" color={color} className="shrink">
            {statusLabel}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {formatDateTime(new Date(entry.createdAt), 'dateTime', language)}
        </Text>
      </View>
      <Text selectable>{entry.message}</Text>
      {entry.status === 'queued' && <QueueNote entry={entry} isOnline={isOnline} />}
      {entry.status === 'failed' && <FailureActions id={entry.id} />}
    </View>
  );
}

function QueueNote({ entry: { attemptCount }, isOnline }: OutboxRowProps) {
  const { t } = useTranslation();
  const onlineNote =
    attemptCount === 0
      ? t('feedback.outbox.sending')
      : t('feedback.outbox.retrying', { attemptCount, maxAttemptCount: MAX_SEND_ATTEMPTS });
  return (
    <Text variant="caption" color="textMuted">
      {isOnline ? onlineNote : t('feedback.outbox.offline')}
    </Text>
  );
}

function FailureActions({ id }: { id: string }) {
  const { t } = useTranslation();
  const write = useUserWrite();

  async function deleteEntry() {
    const isConfirmed = await requestConfirmation({
      title: t('feedback.outbox.deleteTitle'),
      message: t('feedback.outbox.deleteMessage'),
      confirmLabel: t('feedback.outbox.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await write((connection) => deleteOutboxEntry(connection, id));
  }

  return (
    <View className="-mb-2">
      <Text variant="caption" color="textMuted">
        {t('feedback.outbox.failed')}
      </Text>
      <View className="flex-row flex-wrap gap-x-6">
        <Button
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void write((connection) => requeueFeedback(connection, id))}
        />
        <Button
          variant="text"
          icon="trash-outline"
          label={t('feedback.outbox.delete')}
          onPress={() => void deleteEntry()}
        />
      </View>
    </View>
  );
}
