import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '~/theme/largeTextContext';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface SettingsRowProps {
  icon: IconName;
  label: string;
  /** A string is shown as muted text. It wraps below the label under large text. */
  value?: ReactNode;
  /** A chevron or a switch at the end of the row. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

/** The layout that all settings rows share. It does not handle presses. */
export function SettingsRow({ icon, label, value, accessory, isDestructive }: SettingsRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="w-full flex-row items-center gap-3 pl-4">
      {!isLargeText && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />}
      <View
        className={clsx(
          'min-h-13 flex-1 flex-row items-center gap-1.5 border-b border-divider pr-4',
          isLargeText ? 'py-2' : 'py-1',
        )}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant="bodyLarge"
            color={isDestructive ? 'danger' : 'text'}
            className="max-w-full"
          >
            {label}
          </Text>
          {typeof value === 'string' ? (
            <Text color="textMuted" className="max-w-full">
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
        {accessory}
      </View>
    </View>
  );
}
