import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '~/components/FocusedStatusBar';
import { formatCredit } from '~/components/images/formatCredit';
import { Photo } from '~/components/images/Photo';
import { ScientificName } from '~/components/ScientificName';
import { Text } from '~/components/ui/Text';
import { readQuizImagesBySpeciesId } from '~/db/content/images';
import type { SpeciesImage } from '~/domain/portraits';
import { chooseFeaturedImage } from '~/domain/trainer/featuredSpecies';
import type { TrainerOverview } from '~/domain/trainer/trainerOverview';
import { useCatalog, useContentQuery } from '~/hooks/useContent';
import { usePush } from '~/navigation/routes';
import type { ColorToken } from '~/theme/colors';
import { useIsLargeText } from '~/theme/largeTextContext';

const BACKGROUND_COLOR = '#0B3D25';
const GRADIENT_COLORS = ['#000000A6', '#00000000', '#00000000', '#00000099', '#000000D9'] as const;
const GRADIENT_LOCATIONS = [0, 0.42, 0.46, 0.76, 1] as const;

interface TrainerHeroProps {
  overview: TrainerOverview;
  /** False once the screen has scrolled, when the status bar has the theme's style again. */
  isUnderStatusBar: boolean;
}

/** Today's counts over a featured plant. Large text would cover the image, which is then omitted. */
export function TrainerHero({ overview, isUnderStatusBar }: TrainerHeroProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const candidateIds = overview.featured.species.map(({ id }) => id);
  const imageQuery = useContentQuery(['featuredImage', candidateIds], async (connection) =>
    chooseFeaturedImage(candidateIds, await readQuizImagesBySpeciesId(connection, candidateIds)),
  );
  const image = isLargeText ? undefined : imageQuery.data;
  const isOnPaper = !!image && image.kind !== 'photo';
  const color = isOnPaper ? 'onPaper' : 'onOverlay';

  return (
    <View
      className={clsx('grow justify-between px-4 pb-3', isLargeText ? 'gap-2' : 'min-h-56 gap-4')}
      style={{
        paddingTop: top + 8,
        backgroundColor: isOnPaper ? image.placeholderColor : BACKGROUND_COLOR,
      }}
    >
      {isUnderStatusBar && <FocusedStatusBar style={isOnPaper ? 'dark' : 'light'} />}
      {image && <Backdrop image={image} />}
      <Text role="heading" variant="titleLarge" color={color}>
        {t('trainer.title')}
      </Text>
      <View className="flex-row items-end gap-4">
        <View className="flex-row gap-4 pb-1">
          <Figure value={overview.summary.dueCount} label={t('trainer.dueToday')} color={color} />
          <View className={clsx('w-px opacity-40', isOnPaper ? 'bg-onPaper' : 'bg-onOverlay')} />
          <Figure value={overview.sessionNewCount} label={t('trainer.new')} color={color} />
        </View>
        {image && (
          <FeaturedLink image={image} isLearned={overview.featured.isLearned} color={color} />
        )}
      </View>
    </View>
  );
}

/** A photo fills the hero; a plate or drawing stands whole beside the counts. */
function Backdrop({ image }: { image: SpeciesImage }) {
  const { top } = useSafeAreaInsets();
  if (image.kind !== 'photo') {
    return (
      <View className="absolute bottom-12 left-44 right-2" style={{ top }}>
        <Photo image={image} className="flex-1" />
      </View>
    );
  }
  return (
    <Photo image={image} className="absolute inset-0">
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={GRADIENT_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </Photo>
  );
}

function Figure({ value, label, color }: { value: number; label: string; color: ColorToken }) {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`}>
      <Text variant="display" color={color}>
        {value}
      </Text>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

interface FeaturedLinkProps {
  image: SpeciesImage;
  isLearned: boolean;
  color: ColorToken;
}

function FeaturedLink({ image, isLearned, color }: FeaturedLinkProps) {
  const { t } = useTranslation();
  const push = usePush();
  const { speciesById } = useCatalog();
  return (
    <Pressable
      role="button"
      onPress={() => push('SpeciesPortrait', { speciesId: image.speciesId })}
      className="min-h-11 flex-1 justify-end pb-1 active:opacity-70"
    >
      <Text variant="micro" color={color} className="text-right">
        {t(isLearned ? 'trainer.justLearned' : 'trainer.plantOfTheDay')}
      </Text>
      <ScientificName
        name={speciesById.get(image.speciesId)!.scientificName}
        variant="scientificSmall"
        color={color}
        className="text-right"
      />
      {image.kind === 'photo' && (
        <Text variant="micro" color={color} className="text-right opacity-80">
          {formatCredit(image, t)}
        </Text>
      )}
    </Pressable>
  );
}
