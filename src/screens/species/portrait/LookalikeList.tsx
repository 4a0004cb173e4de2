import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeciesRow } from '~/components/SpeciesRow';
import { Icon } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { QueryView } from '~/components/ui/QueryView';
import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Lookalike } from '~/domain/portraits';
import { useCatalog } from '~/hooks/useContent';
import { useLookalikes } from '~/hooks/usePortraits';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

export function LookalikeList({ speciesId }: { speciesId: number }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const push = usePush();
  return (
    <View>
      <SectionHeader title={t('species.lookalikes.title')} />
      <QueryView query={useLookalikes(speciesId)}>
        {(lookalikes) =>
          lookalikes.map((lookalike) => (
            <LookalikeRow
              key={lookalike.otherSpeciesId}
              lookalike={lookalike}
              onPress={() =>
                push('Compare', {
                  firstSpeciesId: speciesId,
                  secondSpeciesId: lookalike.otherSpeciesId,
                })
              }
            />
          ))
        }
      </QueryView>
      <ListRow
        leading={
          !isLargeText && (
            <View className="h-10 w-14 items-center justify-center rounded-thumbnail bg-primarySubtle">
              <Icon name="git-compare-outline" color="primary" />
            </View>
          )
        }
        onPress={() => push('ComparePicker', { speciesId })}
      >
        <Text variant="bodyLarge" color="primary">
          {t('species.lookalikes.compareWith')}
        </Text>
      </ListRow>
    </View>
  );
}

function LookalikeRow({ lookalike, onPress }: { lookalike: Lookalike; onPress: () => void }) {
  const { t } = useTranslation();
  const other = useCatalog().speciesById.get(lookalike.otherSpeciesId)!;
  const [{ character, otherState }] = lookalike.differences;
  return (
    <SpeciesRow species={other} detail={`${character}: ${otherState}`} onPress={onPress}>
      {lookalike.isDangerous && (
        <View className="flex-row items-center gap-1 pt-0.5">
          <Icon name="warning" size={14} color="warning" />
          <Text variant="captionStrong" color="warning" className="shrink">
            {t('species.lookalikes.dangerous')}
          </Text>
        </View>
      )}
    </SpeciesRow>
  );
}
