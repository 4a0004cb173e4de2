import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { PickerNavigationBar } from '~/components/ui/PickerNavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { SectionGap } from '~/components/ui/Section';
import { Select, SelectLink } from '~/components/ui/Select';
import { readEndedMockExams, readRunningMockExam } from '~/db/user/mockExams';
import { LEVEL_CODES } from '~/domain/catalog';
import { useCatalog } from '~/hooks/useContent';
import { useLevelTitle } from '~/hooks/useLevelTitle';
import { useUserQuery } from '~/hooks/useUserQuery';
import type { ScreenProps } from '~/navigation/routes';

import { ResumeExamButtons, StartExamButton } from './mock/ExamActions';
import { ExamHistory } from './mock/ExamHistory';
import { FormatSummary } from './mock/FormatSummary';
import { RunningExamRow } from './mock/RunningExamRow';

export function MockExamsScreen({ route, navigation }: ScreenProps<'MockExams'>) {
  const { t } = useTranslation();
  const { level } = route.params;
  const { levels } = useCatalog();
  const getLevelTitle = useLevelTitle();
  const examsQuery = useUserQuery(['mockExams'], async (connection) => ({
    runningExam: await readRunningMockExam(connection),
    endedExams: await readEndedMockExams(connection),
  }));
  const options = LEVEL_CODES.map((value) => ({
    value,
    label: getLevelTitle(value),
    detail: levels[value].examFormat.isPractice ? t('exam.mock.practiceFormat') : undefined,
  }));

  return (
    <Screen>
      <PickerNavigationBar title={t('exam.mock.title')}>
        <Select
          label={t('exam.mock.level')}
          options={options}
          value={level}
          onChange={(level) => navigation.setParams({ level })}
        >
          <SelectLink label={getLevelTitle(level)} />
        </Select>
      </PickerNavigationBar>
      <QueryView query={examsQuery}>
        {({ runningExam, endedExams }) => (
          <>
            <ScrollView>
              {runningExam && <RunningExamRow exam={runningExam} />}
              <FormatSummary level={levels[level]} />
              <SectionGap />
              <ExamHistory exams={endedExams.filter((exam) => exam.level === level)} />
            </ScrollView>
            <ActionBar>
              {runningExam ? (
                <ResumeExamButtons exam={runningExam} />
              ) : (
                <StartExamButton level={level} />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
