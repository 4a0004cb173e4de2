import type { ReactNode } from 'react';

import type { Species } from '~/domain/catalog';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Thumbnail } from './images/Thumbnail';
import { SpeciesNames } from './SpeciesNames';
import { ListRow } from './ui/ListRow';
import { Text } from './ui/Text';

interface SpeciesRowProps {
  species: Species;
  /** A third line. */
  detail?: string;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  /** Defaults to opening the portrait. */
  onPress?: () => void;
  isChecked?: boolean;
  /** Further lines. */
  children?: ReactNode;
}

export function SpeciesRow({ species, detail, onPress, children, ...rowProps }: SpeciesRowProps) {
  const push = usePush();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={!isLargeText && <Thumbnail species={species} />}
      onPress={onPress ?? (() => push('SpeciesPortrait', { speciesId: species.id }))}
      {...rowProps}
    >
      <SpeciesNames species={species} />
      {detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      {children}
    </ListRow>
  );
}
