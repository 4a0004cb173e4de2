import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsLargeText } from '~/theme/largeTextContext';

import { StatusMessage } from './ui/StatusMessage';

interface NoMatchMessageProps {
  title: string;
  message: string;
  onClearSearch: () => void;
  /** Given if the level filter excludes hits. It then replaces the message and the action. */
  onClearLevel?: () => void;
}

export function NoMatchMessage(props: NoMatchMessageProps) {
  const { title, message, onClearSearch, onClearLevel } = props;
  const { t } = useTranslation();
  useAnnouncement(title);
  // Under large text the message would push the action out of view.
  const hasMessage = !useIsLargeText();
  const fullMessage = onClearLevel ? t('species.otherLevelsMessage') : message;
  return (
    <StatusMessage
      icon="search"
      title={title}
      message={hasMessage ? fullMessage : undefined}
      action={
        onClearLevel
          ? { label: t('species.searchAllLevels'), onPress: onClearLevel }
          : { label: t('common.clearSearch'), onPress: onClearSearch }
      }
    />
  );
}
