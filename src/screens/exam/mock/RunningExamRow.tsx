import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { formatDuration, type MockExam } from '~/domain/exam/mockExam';
import { useLevelTitle } from '~/hooks/useLevelTitle';
import { usePush } from '~/navigation/routes';

import { useRemainingSeconds } from './useRemainingSeconds';
import { ExamRow } from '../ExamRow';

/** Leads back into an exam that has not been handed in. */
export function RunningExamRow({ exam }: { exam: MockExam }) {
  const { t } = useTranslation();
  const push = usePush();
  const level = useLevelTitle()(exam.level);
  const remainingSeconds = useRemainingSeconds(exam);
  return (
    <ExamRow
      leading={<Icon name="hourglass" color="warning" />}
      onPress={() => push('MockExam', { examId: exam.id })}
    >
      <Text variant="labelStrong">{t('exam.mock.running')}</Text>
      <Text color="textMuted" style={{ fontVariant: ['tabular-nums'] }}>
        {remainingSeconds > 0
          ? t('exam.mock.runningDetail', { level, time: formatDuration(remainingSeconds) })
          : t('exam.mock.expiredDetail', { level })}
      </Text>
    </ExamRow>
  );
}
