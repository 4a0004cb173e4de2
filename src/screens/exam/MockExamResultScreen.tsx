import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ProgressRing } from '~/components/charts/ProgressRing';
import { ScoreHeading } from '~/components/charts/ScoreHeading';
import { ResultGrid } from '~/components/ResultGrid';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { BottomInset, Screen } from '~/components/ui/Screen';
import { SectionGap } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { StoredMockExam } from '~/db/user/mockExams';
import { scoreMockExam } from '~/domain/exam/mockExam';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useInstalledPack } from '~/hooks/useContent';
import { useLevelTitle } from '~/hooks/useLevelTitle';
import { useStartSession } from '~/hooks/useStartSession';
import { useUserQuery } from '~/hooks/useUserQuery';
import type { ScreenProps } from '~/navigation/routes';
import { type LoadedMockExam, loadMockExam } from '~/services/mockExam';
import { useIsLargeText } from '~/theme/largeTextContext';

import { AnswerList } from './mock/AnswerList';
import { VERDICT_STYLES, VerdictLabel } from './mock/VerdictLabel';

export function MockExamResultScreen({ route }: ScreenProps<'MockExamResult'>) {
  const { t } = useTranslation();
  const { examId } = route.params;
  const pack = useInstalledPack();
  const examQuery = useUserQuery(['mockExam', pack.manifest.sha256, examId], (connection) =>
    loadMockExam(connection, examId, pack),
  );
  return (
    <Screen>
      <NavigationBar title={t('exam.mock.result')} />
      <QueryView query={examQuery}>{(loadedExam) => <ExamResult {...loadedExam} />}</QueryView>
    </Screen>
  );
}

function ExamResult({ exam, questions }: LoadedMockExam) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const speciesIds = questions
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ species }) => species.id);
  const missedCount = speciesIds.length;
  return (
    <>
      <ScrollView>
        <ScoreHeader exam={exam} />
        <ResultGrid
          tiles={questions.map(({ species, isCorrect }) => ({
            imageFile: species.thumbnailFile,
            isCorrect,
          }))}
        />
        <View className="pt-3.5">
          <SectionGap />
        </View>
        <AnswerList questions={questions} format={exam.format} />
        {missedCount === 0 && <BottomInset />}
      </ScrollView>
      {missedCount > 0 && (
        <ActionBar>
          <Button
            icon="play"
            className="grow"
            label={t('exam.mock.trainMissed', { count: missedCount })}
            shortLabel={t('trainer.trainShort')}
            onPress={() =>
              startSession({ scope: { kind: 'species', speciesIds }, length: missedCount })
            }
          />
        </ActionBar>
      )}
    </>
  );
}

function ScoreHeader({ exam }: { exam: StoredMockExam }) {
  const { t } = useTranslation();
  const levelTitle = useLevelTitle()(exam.level);
  const { verdict, ...score } = scoreMockExam(exam.format, exam);
  const isLargeText = useIsLargeText();
  useAnnouncement(`${t(`exam.mock.verdicts.${verdict}`)}: ${t('exam.mock.score', score)}`);
  return (
    <View className="gap-1.5 px-4 pb-3.5 pt-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="overline" color="textMuted">
            {levelTitle}
            {exam.format.isPractice && ` · ${t('exam.mock.practiceFormat')}`}
          </Text>
          <ScoreHeading
            value={t('exam.mock.pointValue', score)}
            suffix={t('exam.mock.ofPoints', score)}
          />
          <VerdictLabel verdict={verdict} />
        </View>
        {!isLargeText && (
          <ProgressRing
            size={76}
            fraction={score.points / score.maxPoints}
            color={VERDICT_STYLES[verdict].color}
          />
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {t('exam.mock.thresholds', score)}
      </Text>
    </View>
  );
}
