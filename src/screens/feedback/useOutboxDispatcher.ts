import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { createApiClient } from '~/api/createApiClient';
import { readQueuedIds } from '~/db/user/outbox';
import { useAdapters } from '~/hooks/useAdapters';
import { useOnForeground } from '~/hooks/useOnForeground';
import { useUserDatabase } from '~/hooks/useUserDatabase';
import { USER_QUERY_KEY } from '~/hooks/useUserQuery';
import { createApiFeedbackSender } from '~/services/feedback/feedbackSender';
import { createOutboxDispatcher } from '~/services/feedback/outboxDispatcher';

export const OUTBOX_QUERY_KEY = 'outbox';

/** Sends queued feedback on launch, reconnect and foreground, and when an entry is queued. */
export function useOutboxDispatcher(): void {
  const adapters = useAdapters();
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  const dispatcher = useMemo(
    () =>
      createOutboxDispatcher({
        userDatabase,
        sender: createApiFeedbackSender(createApiClient(adapters)),
        onEntryChange: () =>
          void queryClient.invalidateQueries({ queryKey: [USER_QUERY_KEY, OUTBOX_QUERY_KEY] }),
      }),
    [adapters, userDatabase, queryClient],
  );

  useEffect(() => {
    const unsubscribe = adapters.network.subscribe(
      (isOnline) => void dispatcher.setOnline(isOnline),
    );
    return () => {
      unsubscribe();
      void dispatcher.setOnline(false);
    };
  }, [adapters, dispatcher]);

  useOnForeground(() => void dispatcher.sendAllEntries());

  // The form, Retry and a restored backup each add ids to this result.
  const { data: queuedIds } = useQuery({
    queryKey: [USER_QUERY_KEY, OUTBOX_QUERY_KEY, 'queuedIds'],
    queryFn: () => userDatabase.read(readQueuedIds),
  });
  useEffect(() => {
    if (queuedIds?.length) void dispatcher.sendNewEntries();
  }, [queuedIds, dispatcher]);
}
