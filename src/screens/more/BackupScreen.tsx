import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Notice } from '~/components/settings/Notice';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { readRecordCounts } from '~/db/user/recordCounts';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useUserQuery } from '~/hooks/useUserQuery';
import { MAX_BACKUP_BYTES } from '~/services/backup/backupFile';
import { useColors } from '~/theme/themeContext';

import { RecordCountRows } from './backup/RecordCountRows';
import { RestoreSheet } from './backup/RestoreSheet';
import { type BackupAction, getFailureTitleKey, useBackupActions } from './backup/useBackupActions';

export function BackupScreen() {
  const { t } = useTranslation();
  const countsQuery = useUserQuery(['recordCounts'], readRecordCounts);
  const { runningAction, failure, preview, ...actions } = useBackupActions();
  const isBusy = runningAction !== null;
  return (
    <Screen>
      <NavigationBar title={t('more.backup.title')} />
      {runningAction && <ProgressNote action={runningAction} />}
      {/* The key scrolls back to the top, where a new failure is shown. */}
      <ScrollView key={failure?.code} contentContainerClassName="pb-4">
        {failure && (
          <Notice
            tone="danger"
            title={t(getFailureTitleKey(failure.action))}
            message={t(`more.backup.errors.${failure.code}`, {
              maxMegabytes: MAX_BACKUP_BYTES / 1_000_000,
            })}
          />
        )}
        <Text color="textSecondary" className="px-4 pb-1 pt-3">
          {t('more.backup.introduction')}
        </Text>
        <SectionHeader title={t('more.backup.onThisPhone')} />
        <View className="-mb-px">
          <QueryView query={countsQuery}>
            {(counts) => <RecordCountRows counts={counts} />}
          </QueryView>
        </View>
        <SectionGap />
        <SectionHeader title={t('more.backup.restoreTitle')} />
        <View className="gap-4 px-4">
          <Text color="textSecondary">{t('more.backup.restoreIntroduction')}</Text>
          <Button
            variant="tonal"
            icon="folder-open-outline"
            label={t('more.backup.pick')}
            isDisabled={isBusy}
            onPress={() => void actions.pickBackup()}
          />
        </View>
      </ScrollView>
      <ActionBar hasDivider>
        <Button
          icon="share-outline"
          label={t('more.backup.export')}
          className="grow"
          isDisabled={isBusy}
          onPress={() => void actions.exportBackup()}
        />
      </ActionBar>
      {preview && (
        <RestoreSheet
          preview={preview}
          currentCounts={countsQuery.data}
          onConfirm={() => void actions.restoreBackup(preview)}
          onClose={actions.closePreview}
        />
      )}
    </Screen>
  );
}

function ProgressNote({ action }: { action: BackupAction }) {
  const { t } = useTranslation();
  const label = t(`more.backup.progress.${action}`);
  useAnnouncement(label);
  return (
    <View className="flex-row items-center gap-3 bg-primarySubtle px-4 py-3">
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <Text variant="label" color="primary" className="flex-1">
        {label}
      </Text>
    </View>
  );
}
