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

export function ActionRow({ icon, label, detail, isDestructive, onPress }: ActionRowProps) {
  const isLargeText = useIsLargeText();
  const leading = (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full',
        isDestructive ? 'bg-dangerSubtle' : 'bg-primarySubtle',
      )}
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
    </View>
  );
  return (
    <ListRow leading={!isLargeText && leading} trailing={null} onPress={onPress}>
      <Text variant="bodyLarge" color={isDestructive ? 'danger' : 'text'}>
        {label}
      </Text>
      {detail && <Text color="textMuted">{detail}</Text>}
    </ListRow>
  );
}
