import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValidationError } from 'yup';

import type { RecordCounts } from '~/db/user/recordCounts';
import { useAdapters } from '~/hooks/useAdapters';
import { useUserDatabase } from '~/hooks/useUserDatabase';
import { USER_QUERY_KEY } from '~/hooks/useUserQuery';
import { isStorageFullError } from '~/platform/isStorageFullError';
import { BackupError, type BackupErrorCode } from '~/services/backup/BackupError';
import { type Backup, createBackupFile, readBackupFile } from '~/services/backup/backupFile';
import { previewRestore, restoreRecords } from '~/services/backup/restoreRecords';
import { mergeBackupSettings } from '~/stores/settingsSchema';
import { type Settings, updateSettings, useSettingsStore } from '~/stores/settingsStore';
import { showToast } from '~/stores/toastStore';

import { useReminderSwitch } from '../reminder/useReminderSwitch';

export interface RestorePreview {
  backup: Backup;
  settings: Settings;
  counts: RecordCounts;
}

export type BackupAction = 'export' | 'check' | 'restore';

export interface BackupFailure {
  action: BackupAction;
  code: BackupErrorCode | 'storageFull' | 'unknown';
}

function getFailureCode(error: unknown): BackupFailure['code'] {
  if (error instanceof BackupError) return error.code;
  if (error instanceof ValidationError) return 'damaged';
  return isStorageFullError(error) ? 'storageFull' : 'unknown';
}

export function getFailureTitleKey(action: BackupAction) {
  return action === 'export' ? 'more.backup.exportFailed' : 'more.backup.restoreFailed';
}

export function useBackupActions() {
  const { t } = useTranslation();
  const { fileExchange, getCurrentTime } = useAdapters();
  const userDatabase = useUserDatabase();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { setReminderEnabled } = useReminderSwitch();
  const [runningAction, setRunningAction] = useState<BackupAction | null>(null);
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  // State is updated too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  function reportFailure(action: BackupAction, error: unknown) {
    setFailure({ action, code: getFailureCode(error) });
    // The user has left the screen that shows the failure.
    if (!navigation.isFocused()) showToast({ message: t(getFailureTitleKey(action)) });
  }

  async function runAction(action: BackupAction, task: () => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningAction(action);
    setFailure(null);
    await task().catch((error) => reportFailure(action, error));
    isRunningRef.current = false;
    setRunningAction(null);
  }

  const exportBackup = () =>
    runAction('export', async () => {
      const settings = useSettingsStore.getState();
      await fileExchange.shareFile(
        await createBackupFile(userDatabase, settings, getCurrentTime()),
      );
    });

  const pickBackup = () =>
    runAction('check', async () => {
      const file = await fileExchange.pickFile();
      if (!file) return;
      const backup = await readBackupFile(file);
      const settings = mergeBackupSettings(useSettingsStore.getState(), backup.settings);
      setPreview({ backup, settings, counts: await previewRestore(userDatabase, backup) });
    });

  const restoreBackup = ({ backup, settings }: RestorePreview) =>
    runAction('restore', async () => {
      setPreview(null);
      await restoreRecords(userDatabase, backup);
      await queryClient.resetQueries({ queryKey: [USER_QUERY_KEY] });
      updateSettings(settings);
      // The notification permission belongs to the phone, so a backup cannot carry it.
      if (settings.reminder.isEnabled) await setReminderEnabled(true);
      showToast({ message: t('more.backup.restored') });
    });

  const closePreview = () => setPreview(null);

  return { runningAction, failure, preview, exportBackup, pickBackup, restoreBackup, closePreview };
}
