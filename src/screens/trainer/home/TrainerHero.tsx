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
import { chooseFeaturedImage } from '~/domain/trainer/featuredSpecies';
import type { TrainerOverview } from '~/domain/trainer/trainerOverview';
import { useCatalog, useContentQuery } from '~/hooks/useContent';
import { usePush } from '~/navigation/routes';
import type { ColorToken } from '~/theme/colors';

const GRADIENT_COLORS = ['#000000A6', '#00000000', '#00000000', '#000000D9'] as const;
const GRADIENT_LOCATIONS = [0, 0.45, 0.5, 1] as const;

export function TrainerHero({ overview }: { overview: TrainerOverview }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const push = usePush();
  const { speciesById } = useCatalog();
  const candidateIds = overview.featured.species.map(({ id }) => id);
  const { data: image } = useContentQuery(['featuredImage', candidateIds], async (connection) =>
    chooseFeaturedImage(candidateIds, await readQuizImagesBySpeciesId(connection, candidateIds)),
  );
  const isOnPaper = !!image && image.kind !== 'photo';
  const color = isOnPaper ? 'onPaper' : 'onOverlay';

  return (
    <View
      className="min-h-56 grow justify-between gap-4 px-4 pb-3"
      style={{
        paddingTop: top + 8,
        backgroundColor: isOnPaper ? image.placeholderColor : '#0B3D25',
      }}
    >
      <FocusedStatusBar style={isOnPaper ? 'dark' : 'light'} />
      {image && (
        <Photo
          image={image}
          className={clsx('absolute right-0', isOnPaper ? 'bottom-12 w-3/5' : 'bottom-0 w-full')}
          style={isOnPaper ? { top } : StyleSheet.absoluteFill}
        />
      )}
      {!isOnPaper && (
        <LinearGradient
          colors={GRADIENT_COLORS}
          locations={GRADIENT_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Text role="heading" variant="titleLarge" color={color}>
        {t('trainer.title')}
      </Text>
      <View className="flex-row flex-wrap items-end justify-between gap-x-4">
        <View className="flex-row gap-4 pb-1">
          <Figure value={overview.summary.dueCount} label={t('trainer.dueToday')} color={color} />
          <View className={clsx('w-px opacity-40', isOnPaper ? 'bg-onPaper' : 'bg-onOverlay')} />
          <Figure value={overview.sessionNewCount} label={t('trainer.new')} color={color} />
        </View>
        {image && (
          <Pressable
            role="button"
            onPress={() => push('SpeciesPortrait', { speciesId: image.speciesId })}
            className="min-h-11 grow basis-40 items-end justify-end pb-1 active:opacity-70"
          >
            <Text variant="micro" color={color}>
              {t(overview.featured.isLearned ? 'trainer.justLearned' : 'trainer.plantOfTheDay')}
            </Text>
            <ScientificName
              name={speciesById.get(image.speciesId)!.scientificName}
              variant="scientificSmall"
              color={color}
              className="text-right"
            />
            {!isOnPaper && (
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                className="max-w-full opacity-80"
              >
                {formatCredit(image, t)}
              </Text>
            )}
          </Pressable>
        )}
      </View>
    </View>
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
