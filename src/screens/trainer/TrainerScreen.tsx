import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { Divider, SectionGap } from '~/components/ui/Section';
import { readTrainerRecords } from '~/db/user/readTrainerRecords';
import { replaceDeletedList } from '~/domain/trainer/scope';
import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import { getTrainerOverview, type TrainerRecords } from '~/domain/trainer/trainerOverview';
import { useCatalog } from '~/hooks/useContent';
import { useStartSession } from '~/hooks/useStartSession';
import { useToday } from '~/hooks/useToday';
import { useUserQuery } from '~/hooks/useUserQuery';
import { updateSettings, useSettingsStore } from '~/stores/settingsStore';

import { ExamCountdown } from '../exam/ExamCountdown';
import { ScopeProgress } from './home/ScopeProgress';
import { SetupControls } from './home/SetupControls';
import { TrainerHero } from './home/TrainerHero';
import { TrainerLinks } from './home/TrainerLinks';

// Beyond this offset the hero's title would move under the status bar.
const MAX_UNCOVERED_SCROLL_OFFSET = 8;

export function TrainerScreen() {
  const recordsQuery = useUserQuery(['trainerRecords'], readTrainerRecords);
  return (
    <Screen isFullBleed={!recordsQuery.isLoadingError}>
      <QueryView query={recordsQuery}>{(records) => <TrainerHome records={records} />}</QueryView>
    </Screen>
  );
}

function TrainerHome({ records }: { records: TrainerRecords }) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const catalog = useCatalog();
  const today = useToday();
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const storedSetup = useSettingsStore((settings) => settings.trainerSetup);
  const setup = useMemo(
    () => ({ ...storedSetup, scope: replaceDeletedList(storedSetup.scope, records.lists) }),
    [storedSetup, records.lists],
  );
  const overview = useMemo(
    () => getTrainerOverview(setup, records, catalog, today),
    [setup, records, catalog, today],
  );
  const changeSetup = (changes: Partial<SessionSetup>) =>
    updateSettings({ trainerSetup: { ...setup, ...changes } });

  return (
    <>
      <ScrollView
        contentContainerClassName="grow"
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > MAX_UNCOVERED_SCROLL_OFFSET)
        }
      >
        <TrainerHero overview={overview} isUnderStatusBar={!isScrolled} />
        <ScopeProgress
          scope={setup.scope}
          summary={overview.summary}
          onChangeScope={(scope) => changeSetup({ scope })}
        />
        <Divider />
        <ExamCountdown scope={setup.scope} />
        <TrainerLinks scope={setup.scope} />
        <SectionGap />
        <SetupControls setup={setup} onChange={changeSetup} />
      </ScrollView>
      {isScrolled && (
        <View className="absolute inset-x-0 top-0 bg-surface" style={{ height: top }} />
      )}
      <ActionBar isAboveTabBar>
        <Button
          icon="play"
          className="grow"
          label={t('trainer.start', { count: setup.length })}
          shortLabel={t('trainer.startShort')}
          isDisabled={overview.summary.totalCount === 0}
          onPress={() => startSession(setup)}
        />
      </ActionBar>
    </>
  );
}
