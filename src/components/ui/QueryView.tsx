import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '~/theme/themeContext';

import { StatusMessage } from './StatusMessage';

// Most local reads finish sooner, and a spinner would only flicker.
const SPINNER_DELAY_MS = 200;

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  // The data then mounts in an interruptible background render.
  const wasPending = useDeferredValue(query.isPending);
  if (query.isPending || wasPending) return <LoadingIndicator />;
  if (query.isLoadingError) {
    return (
      <StatusMessage
        isError
        icon="alert-circle-outline"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return children(query.data);
}

export function LoadingIndicator() {
  const { t } = useTranslation();
  const { primary } = useColors();
  const [isSpinnerShown, setIsSpinnerShown] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <View className="min-h-21 grow items-center justify-center">
      {isSpinnerShown && <ActivityIndicator aria-label={t('common.loading')} color={primary} />}
    </View>
  );
}
