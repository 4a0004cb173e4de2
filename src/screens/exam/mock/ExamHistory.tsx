import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '~/components/charts/ProgressRing';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { StoredMockExam } from '~/db/user/mockExams';
import { scoreMockExam } from '~/domain/exam/mockExam';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDateTime } from '~/i18n/formatDateTime';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { VERDICT_STYLES, VerdictLabel } from './VerdictLabel';

export function ExamHistory({ exams }: { exams: StoredMockExam[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('exam.mock.history')} />
      {exams.length === 0 && (
        <Text color="textMuted" className="px-4 pb-4">
          {t('exam.mock.noHistory')}
        </Text>
      )}
      {exams.map((exam) => (
        <HistoryRow key={exam.id} exam={exam} />
      ))}
    </>
  );
}

function HistoryRow({ exam }: { exam: StoredMockExam }) {
  const { t } = useTranslation();
  const push = usePush();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { points, maxPoints, verdict } = scoreMockExam(exam.format, exam);
  return (
    <ListRow
      leading={
        !isLargeText && (
          <ProgressRing
            size={48}
            fraction={points / maxPoints}
            color={VERDICT_STYLES[verdict].color}
          />
        )
      }
      onPress={() => push('MockExamResult', { examId: exam.id })}
    >
      <View className="gap-0.5">
        <Text variant="bodyLarge">{t('exam.mock.score', { points, maxPoints })}</Text>
        <VerdictLabel verdict={verdict} />
        <Text variant="caption" color="textMuted">
          {formatDateTime(new Date(exam.startedAt), 'dateTime', language)}
        </Text>
      </View>
    </ListRow>
  );
}
