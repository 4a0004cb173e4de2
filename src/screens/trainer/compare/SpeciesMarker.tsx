import { View } from 'react-native';

import { ChartLabel } from '~/components/charts/ChartLabel';

/** Numbers the two species under large text, where their texts are stacked and not in columns. */
export function SpeciesMarker({ index }: { index: number }) {
  return (
    <View aria-hidden className="h-7 w-7 items-center justify-center rounded-full bg-primary">
      <ChartLabel isStrong color="onPrimary" fontSize={15}>
        {index + 1}
      </ChartLabel>
    </View>
  );
}
