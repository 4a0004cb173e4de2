import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '~/components/ui/NavigationBar';
import { Screen } from '~/components/ui/Screen';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { getKeyResults } from '~/domain/key/scoring';
import { useCatalog } from '~/hooks/useContent';
import type { ScreenProps } from '~/navigation/routes';

import { ResultList } from './results/ResultList';
import { useCoverageNote } from './results/useCoverageNote';
import { useKeySummary } from './useKeySummary';

export function KeyResultsScreen({ navigation }: ScreenProps<'KeyResults'>) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { choices } = useKeySummary();
  const results = useMemo(() => getKeyResults(catalog, choices), [catalog, choices]);
  const backAction = { label: t('key.results.backToKey'), onPress: () => navigation.goBack() };
  const coverageNote = useCoverageNote();
  return (
    <Screen>
      <NavigationBar title={t('key.results.title')} />
      {choices.length === 0 && (
        <StatusMessage
          icon="options-outline"
          title={t('key.results.nothingChosen')}
          message={t('key.results.nothingChosenMessage')}
          action={backAction}
        />
      )}
      {choices.length > 0 && results.length === 0 && (
        <StatusMessage
          icon="search-outline"
          title={t('key.results.noneTitle')}
          message={`${t('key.results.noneMessage')} ${coverageNote}`}
          action={backAction}
        />
      )}
      {results.length > 0 && <ResultList results={results} />}
    </Screen>
  );
}
