import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeciesRow } from '~/components/SpeciesRow';
import { Icon } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { ExamFormat } from '~/domain/catalog';
import { isAnswered, type MockExamQuestion } from '~/domain/exam/mockExam';
import { sumPoints } from '~/domain/trainer/grading';
import { useIsLargeText } from '~/theme/largeTextContext';

import { AnswerSheet } from './AnswerSheet';

interface AnswerListProps {
  questions: MockExamQuestion[];
  format: ExamFormat;
}

export function AnswerList({ questions, format }: AnswerListProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [openQuestion, setOpenQuestion] = useState<MockExamQuestion | null>(null);

  function formatAnswer(question: MockExamQuestion): string {
    if (!isAnswered(question)) return t('trainer.written.noAnswer');
    const names = [question.speciesText, question.familyText].map((name) => name.trim() || '–');
    return t('exam.mock.yourAnswer', { text: names.join(', ') });
  }

  return (
    <>
      <SectionHeader
        title={t('exam.mock.review')}
        trailing={isLargeText ? undefined : t('exam.mock.points')}
      />
      {questions.map((question) => (
        <SpeciesRow
          key={question.index}
          species={question.species}
          detail={formatAnswer(question)}
          trailing={<Points points={question.points ?? 0} maxPoints={sumPoints(format)} />}
          onPress={() => setOpenQuestion(question)}
        />
      ))}
      {openQuestion && (
        <AnswerSheet question={openQuestion} rules={format} onClose={() => setOpenQuestion(null)} />
      )}
    </>
  );
}

function getPointsStyle(points: number, maxPoints: number) {
  if (points === maxPoints) return { icon: 'checkmark-circle', color: 'primary' } as const;
  if (points > 0) return { icon: 'remove-circle', color: 'warning' } as const;
  return { icon: 'close-circle', color: 'danger' } as const;
}

function Points({ points, maxPoints }: { points: number; maxPoints: number }) {
  const { t } = useTranslation();
  const { icon, color } = getPointsStyle(points, maxPoints);
  return (
    <View className="min-w-7 items-center">
      <Icon name={icon} color={color} />
      <Text
        variant="labelStrong"
        color={color}
        accessibilityLabel={t('exam.mock.score', { points, maxPoints })}
      >
        {t('exam.mock.pointValue', { points })}
      </Text>
    </View>
  );
}
