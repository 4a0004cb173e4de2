import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { ColorToken } from '~/theme/colors';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  /** Draws a white icon on a dark disc, for use on pictures. */
  isOverlay?: boolean;
}

export function IconButton({ icon, label, onPress, color, isOverlay = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        isOverlay && 'bg-overlayFill',
      )}
    >
      <Icon name={icon} size={isOverlay ? 22 : 24} color={isOverlay ? 'onOverlay' : color} />
    </Pressable>
  );
}
