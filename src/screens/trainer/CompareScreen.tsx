import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { SectionGap } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { getSpeciesByIds } from '~/domain/catalog';
import { useCatalog } from '~/hooks/useContent';
import { useLookalikes } from '~/hooks/usePortraits';
import { useStartSession } from '~/hooks/useStartSession';
import type { ScreenProps } from '~/navigation/routes';

import { ComparisonHeader } from './compare/ComparisonHeader';
import { ComparisonTable } from './compare/ComparisonTable';

const PAIR_SESSION_LENGTH = 10;

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const speciesIds = [route.params.firstSpeciesId, route.params.secondSpeciesId];
  const [first, second] = getSpeciesByIds(useCatalog(), speciesIds);
  const lookalikesQuery = useLookalikes(first.id);

  return (
    <Screen>
      <NavigationBar title={t('trainer.compare.title')} />
      <QueryView query={lookalikesQuery}>
        {(lookalikes) => {
          const lookalike = lookalikes.find(({ otherSpeciesId }) => otherSpeciesId === second.id);
          return (
            <ScrollView>
              <ComparisonHeader pair={[first, second]} />
              {lookalike?.isDangerous ? <DangerNotice /> : <SectionGap />}
              <ComparisonTable
                first={first}
                second={second}
                decisiveDifferences={lookalike?.differences ?? []}
              />
            </ScrollView>
          );
        }}
      </QueryView>
      <ActionBar hasDivider>
        <Button
          className="grow"
          icon="play"
          label={t('trainer.compare.trainPair')}
          shortLabel={t('trainer.trainShort')}
          onPress={() =>
            startSession({ scope: { kind: 'species', speciesIds }, length: PAIR_SESSION_LENGTH })
          }
        />
      </ActionBar>
    </Screen>
  );
}

function DangerNotice() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 bg-warningSubtle px-4 py-2.5">
      <Icon name="warning" size={18} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {t('trainer.compare.dangerous')}
      </Text>
    </View>
  );
}
