import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatabaseTask } from '~/db/user/userDatabase';
import { isStorageFullError } from '~/platform/isStorageFullError';
import { showToast } from '~/stores/toastStore';

import { useUserDatabase } from './useUserDatabase';
import { USER_QUERY_KEY } from './useUserQuery';

/**
 * Returns a function that runs a task in one transaction and refreshes the user queries. It resolves
 * with whether the task was committed; a failure has then been shown to the user.
 */
export function useUserWrite(): (task: DatabaseTask<unknown>) => Promise<boolean> {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  const { t } = useTranslation();

  return useCallback(
    async (task) => {
      try {
        await userDatabase.write(task);
      } catch (error) {
        showToast({
          message: t(isStorageFullError(error) ? 'common.storageFull' : 'common.saveFailed'),
        });
        return false;
      }
      void queryClient.invalidateQueries({ queryKey: [USER_QUERY_KEY] });
      return true;
    },
    [userDatabase, queryClient, t],
  );
}
