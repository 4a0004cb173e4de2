import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
