import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Thumbnail } from '~/components/images/Thumbnail';
import { Text } from '~/components/ui/Text';
import type { Species } from '~/domain/catalog';
import { getCommonName } from '~/domain/commonName';
import { useNamePreference } from '~/hooks/useNamePreference';
import { usePush } from '~/navigation/routes';

import { useKeySummary } from '../useKeySummary';

const GUTTER = 16;
const TILE_GAP = 4;
const MAX_TILE_SIZE = 68;

/** The best candidates. The last tile opens the results if there are more than fit. */
export function CandidateStrip() {
  const { t } = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * GUTTER + TILE_GAP;
  const tileCount = Math.ceil(rowWidth / (MAX_TILE_SIZE + TILE_GAP + 1));
  const size = rowWidth / tileCount - TILE_GAP;
  const { candidates } = useKeySummary();
  const candidateCount = candidates.length;
  const hasOverflow = candidateCount > tileCount;
  return (
    <View className="mx-4 mb-3 mt-1.5 flex-row items-center gap-1" style={{ minHeight: size }}>
      {candidates.slice(0, tileCount).map((species, index) => (
        <CandidateTile
          key={species.id}
          species={species}
          size={size}
          overflowCount={hasOverflow && index === tileCount - 1 ? candidateCount - index : 0}
        />
      ))}
      {candidateCount === 0 && (
        <Text color="textMuted" className="shrink">
          {t('key.results.noneMessage')}
        </Text>
      )}
    </View>
  );
}

interface CandidateTileProps {
  species: Species;
  size: number;
  /** The number of species that the tile stands for, or 0 if it shows only `species`. */
  overflowCount: number;
}

const CandidateTile = memo(function CandidateTile(props: CandidateTileProps) {
  const { species, size, overflowCount } = props;
  const { t } = useTranslation();
  const push = usePush();
  const name = getCommonName(species, useNamePreference());
  const isOverflow = overflowCount > 0;
  return (
    <Pressable
      role="button"
      aria-label={isOverflow ? t('key.moreCandidates', { count: overflowCount }) : name}
      onPress={() =>
        isOverflow
          ? push('KeyResults', undefined)
          : push('SpeciesPortrait', { speciesId: species.id })
      }
      className="active:opacity-70"
    >
      <Thumbnail species={species} size={size} />
      {isOverflow && (
        <View className="absolute inset-0 items-center justify-center rounded-thumbnail bg-overlayFill">
          <Text variant="headline" color="onOverlay">{`+${overflowCount}`}</Text>
        </View>
      )}
    </Pressable>
  );
});
