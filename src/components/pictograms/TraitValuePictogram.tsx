import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Trait, TraitValue } from '~/domain/catalog';
import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

import { findPictogram } from './findPictogram';

const SVG_STYLE = { flexShrink: 0 };

interface TraitValuePictogramProps {
  trait: Trait;
  value: TraitValue;
  size?: number;
  color?: ColorToken;
}

/** Decorative. Renders nothing for a value without a pictogram. */
export const TraitValuePictogram = memo(function TraitValuePictogram({
  trait,
  value,
  size = 24,
  color = 'text',
}: TraitValuePictogramProps) {
  const colors = useColors();
  const pictogram = findPictogram(trait, value);
  if (!pictogram) return null;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={SVG_STYLE}>
      {pictogram.startsWith('#') ? (
        <Circle
          cx={12}
          cy={12}
          r={9}
          fill={pictogram}
          stroke={colors[color]}
          strokeOpacity={0.35}
        />
      ) : (
        <Path
          d={pictogram}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
