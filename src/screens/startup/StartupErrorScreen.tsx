import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/ui/Screen';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { useAdapters } from '~/hooks/useAdapters';

interface StartupErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function StartupErrorScreen({ title, message, onRetry }: StartupErrorScreenProps) {
  const { t } = useTranslation();
  const { hideSplashScreen } = useAdapters();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  return (
    <Screen>
      <StatusMessage
        isError
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <StartupErrorScreen
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      onRetry={resetErrorBoundary}
    />
  );
}
