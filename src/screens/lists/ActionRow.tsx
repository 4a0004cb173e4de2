import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import { useIsLargeText } from '~/theme/largeTextContext';

interface ActionRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Under large text the icon is dropped, and the label's colour marks the row as an action. */
export function ActionRow({ icon, label, detail, isDestructive, onPress }: ActionRowProps) {
  const isLargeText = useIsLargeText();
  const accentColor = isDestructive ? 'danger' : 'primary';
  const leading = (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full',
        isDestructive ? 'bg-dangerSubtle' : 'bg-primarySubtle',
      )}
    >
      <Icon name={icon} color={accentColor} />
    </View>
  );
  return (
    <ListRow leading={!isLargeText && leading} trailing={null} onPress={onPress}>
      <Text variant="bodyLarge" color={isDestructive || isLargeText ? accentColor : 'text'}>
        {label}
      </Text>
      {detail && <Text color="textMuted">{detail}</Text>}
    </ListRow>
  );
}
