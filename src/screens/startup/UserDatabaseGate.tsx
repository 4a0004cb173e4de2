import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { NewerSchemaError, prepareUserDatabase } from '~/db/user/userDatabase';
import { useAdapters } from '~/hooks/useAdapters';
import { UserDatabaseContext } from '~/hooks/useUserDatabase';

import { StartupErrorScreen } from './StartupErrorScreen';

export function UserDatabaseGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { openUserDatabase } = useAdapters();
  const { data, error, refetch } = useQuery({
    queryKey: ['userDatabase'],
    queryFn: async () => prepareUserDatabase(await openUserDatabase()),
  });

  if (error) {
    const isNewer = error instanceof NewerSchemaError;
    return (
      <StartupErrorScreen
        title={t('common.recordsFailedTitle')}
        message={t(isNewer ? 'common.recordsNewerMessage' : 'common.recordsFailedMessage')}
        onRetry={() => void refetch()}
      />
    );
  }
  return data && <UserDatabaseContext value={data}>{children}</UserDatabaseContext>;
}
