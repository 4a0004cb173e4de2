import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '~/theme/themeContext';

import { StatusMessage } from './StatusMessage';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.isPending) return <LoadingIndicator />;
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
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('common.loading')} color={useColors().primary} />
    </View>
  );
}
