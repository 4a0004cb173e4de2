import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useIsLargeText } from '~/theme/largeTextContext';

interface InapplicableToggleProps {
  traitCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function InapplicableToggle({ traitCount, isExpanded, onPress }: InapplicableToggleProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-13 flex-row items-center gap-3 bg-pageBackground px-4 py-3 active:opacity-70"
    >
      <Text color="textMuted" className="flex-1">
        {t(isLargeText ? 'key.inapplicableShort' : 'key.inapplicable', { count: traitCount })}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
    </Pressable>
  );
}
