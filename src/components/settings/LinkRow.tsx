import { Pressable } from 'react-native';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Icon } from '../ui/Icon';

interface LinkRowProps extends Omit<SettingsRowProps, 'accessory'> {
  onPress: () => void;
}

/** Opens a screen. A destructive row acts in place and therefore has no chevron. */
export function LinkRow({ onPress, ...rowProps }: LinkRowProps) {
  const chevron = <Icon name="chevron-forward" size={18} color="textMuted" />;
  return (
    <Pressable role="button" onPress={onPress} className="active:bg-fieldFill">
      <SettingsRow {...rowProps} accessory={!rowProps.isDestructive && chevron} />
    </Pressable>
  );
}
