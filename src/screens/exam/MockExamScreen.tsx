import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { useInstalledPack } from '~/hooks/useContent';
import { useUserDatabase } from '~/hooks/useUserDatabase';
import type { ScreenProps } from '~/navigation/routes';
import { loadMockExam } from '~/services/mockExam';

import { RunningExam } from './mock/RunningExam';

export function MockExamScreen({ route, navigation }: ScreenProps<'MockExam'>) {
  const { t } = useTranslation();
  const { examId } = route.params;
  const pack = useInstalledPack();
  const userDatabase = useUserDatabase();
  // Not a user query, which every stored keystroke would invalidate.
  const examQuery = useQuery({
    queryKey: ['runningMockExam', route.key],
    queryFn: () => userDatabase.read((connection) => loadMockExam(connection, examId, pack)),
    gcTime: 0,
  });
  return (
    <Screen>
      {examQuery.isError && <NavigationBar title={t('exam.mock.title')} />}
      <QueryView query={examQuery}>
        {(loadedExam) => (
          <RunningExam
            loadedExam={loadedExam}
            onEnded={() => navigation.replace('MockExamResult', { examId })}
            onLeave={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
