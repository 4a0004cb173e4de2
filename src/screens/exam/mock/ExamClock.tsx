import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { formatDuration, type MockExam } from '~/domain/exam/mockExam';
import { useAnnouncement } from '~/hooks/useAnnouncement';

import { useRemainingSeconds } from './useRemainingSeconds';

const WARNING_SECONDS = 120;

export function ExamClock({ exam, onTimeUp }: { exam: MockExam; onTimeUp: () => void }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(exam);
  const isTimeUp = remainingSeconds === 0;
  const reportTimeUp = useEffectEvent(onTimeUp);
  useEffect(() => {
    if (isTimeUp) reportTimeUp();
  }, [isTimeUp]);

  const isRunningOut = remainingSeconds <= WARNING_SECONDS;
  useAnnouncement(isRunningOut && !isTimeUp ? t('exam.mock.timeRunningOut') : undefined);
  const color = isRunningOut ? 'danger' : 'textSecondary';
  return (
    <View role="timer" className="flex-row items-center gap-1.5">
      <Icon name={isRunningOut ? 'alarm' : 'time-outline'} color={color} />
      <Text variant="labelStrong" color={color} style={{ fontVariant: ['tabular-nums'] }}>
        {t('exam.mock.timeLeft', { time: formatDuration(remainingSeconds) })}
      </Text>
    </View>
  );
}
