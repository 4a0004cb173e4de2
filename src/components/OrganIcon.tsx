import Svg, { Path } from 'react-native-svg';

import type { Organ } from '~/domain/catalog';
import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

const ORGAN_PATHS: Record<Organ, string> = {
  flower:
    'M10 12.4a2 2 0 1 0 4 0a2 2 0 1 0-4 0M10.8 10.8C7.5 6.5 9.5 2.6 12 2.6S16.5 6.5 13.2 10.8M13.2 10.8C16.2 6.3 20.5 7 21.3 9.4S19 14.8 13.9 13M13.9 13C19.1 14.5 19.8 18.9 17.8 20.3S11.8 19.8 12 14.4M12 14.4C12.2 19.8 8.3 21.8 6.2 20.3S4.9 14.5 10.1 13M10.1 13C5 14.8 1.9 11.8 2.7 9.4S7.8 6.3 10.8 10.8',
  leaf: 'M6 18C2 11 8 3.5 20.5 3.5C20.5 16 13 22 6 18ZM3 21L16 8M9.5 14.5V10M9.5 14.5H14M13 11V8M13 11H16',
  stem: 'M10 21.5V2.5M14 21.5V2.5M10 8H14M10 15H14M14 8L19 4M10 15L5 10.5',
  fruit:
    'M3 17a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M13 18a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M6.5 13.5C7.5 9 10 5.5 13 3C13.5 7 15 11 16.5 14.5M13 3C16 2 19 3 20.5 5.5C17.5 6.5 14.5 5.5 13 3',
  habit:
    'M6 21H18M12 21V10M12 10C12 5.5 15 3 20 3C20 7.5 17 10 12 10M12 14.5C12 10.5 9 8 4.5 8C4.5 12 7.5 14.5 12 14.5',
  habitat: 'M2 20L9.5 5L17 20ZM14 14L16.5 9.5L22 20H17M7 10L9.5 12L12 10',
};

interface OrganIconProps {
  organ: Organ;
  size?: number;
  color?: ColorToken;
}

export function OrganIcon({ organ, size = 22, color = 'primary' }: OrganIconProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ORGAN_PATHS[organ]}
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
