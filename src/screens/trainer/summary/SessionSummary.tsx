import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ProgressRing } from '~/components/charts/ProgressRing';
import { ScoreHeading } from '~/components/charts/ScoreHeading';
import { ResultGrid } from '~/components/ResultGrid';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { SectionGap } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Answer } from '~/domain/trainer/answer';
import { getGradingRules, sumPoints } from '~/domain/trainer/grading';
import type { Question } from '~/domain/trainer/question';
import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useCatalog } from '~/hooks/useContent';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ReviewList } from './ReviewList';
import { DailyTargetNote } from '../../exam/DailyTargetNote';

interface SessionSummaryProps {
  setup: SessionSetup;
  results: { question: Question; answer: Answer }[];
  onAgain: () => void;
  onDone: () => void;
}

export function SessionSummary({ setup, results, onAgain, onDone }: SessionSummaryProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const wrongResults = results.filter(({ answer }) => !answer.isCorrect);
  const correctCount = results.length - wrongResults.length;
  const scoreSuffix = t('trainer.summary.score', { count: results.length });
  useAnnouncement(`${t('trainer.summary.title')}: ${correctCount} ${scoreSuffix}`);
  return (
    <>
      <ScrollView>
        <View className="flex-row items-center gap-3 p-4">
          <View className="flex-1">
            <Text role="heading" variant="overline" color="textMuted">
              {t('trainer.summary.title')}
            </Text>
            <ScoreHeading value={correctCount} suffix={scoreSuffix} />
            <ExamPoints setup={setup} results={results} />
            {setup.subject === 'species' && <DailyTargetNote scope={setup.scope} />}
          </View>
          {!isLargeText && <ProgressRing size={76} fraction={correctCount / results.length} />}
        </View>
        <ResultGrid
          tiles={results.map(({ question, answer }) => ({
            imageFile: question.species.thumbnailFile,
            isCorrect: answer.isCorrect,
          }))}
        />
        <View className="pt-3.5">
          <SectionGap />
        </View>
        <ReviewList
          subject={setup.subject}
          missedSpecies={wrongResults.map(({ question }) => question.species)}
        />
      </ScrollView>
      <ActionBar>
        <Button
          className="grow"
          variant="tonal"
          icon="refresh"
          isCollapsible
          label={t('trainer.summary.again')}
          onPress={onAgain}
        />
        <Button className="grow basis-32" label={t('common.done')} onPress={onDone} />
      </ActionBar>
    </>
  );
}

function ExamPoints({ setup, results }: Pick<SessionSummaryProps, 'setup' | 'results'>) {
  const { t } = useTranslation();
  const rules = getGradingRules(setup.scope, useCatalog());
  const grades = results.flatMap(({ answer }) => answer.written?.grade ?? []);
  if (grades.length === 0) return null;
  return (
    <Text variant="label" color="textSecondary">
      {t('trainer.summary.pointsScore', {
        points: grades.reduce((sum, grade) => sum + sumPoints(grade), 0),
        maxPoints: grades.length * sumPoints(rules),
      })}
    </Text>
  );
}
