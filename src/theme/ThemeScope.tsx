import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { useColors } from './themeContext';

/** A view that defines the variables behind the colour classes for its descendants. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  const colors = useColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value])),
      ),
    [colors],
  );
  return <View style={variables} {...props} />;
}
