import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import type { MockExam } from '~/domain/exam/mockExam';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ExamClock } from './ExamClock';

interface ExamToolbarProps {
  exam: MockExam;
  onTimeUp: () => void;
  onOpenGrid: () => void;
}

export function ExamToolbar({ exam, onTimeUp, onOpenGrid }: ExamToolbarProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const gridButton = {
    icon: 'grid-outline',
    label: t('exam.mock.overview'),
    onPress: onOpenGrid,
  } as const;
  return (
    <View
      className={clsx(
        'flex-row items-center justify-between pl-4',
        isLargeText ? 'pr-1.5' : 'pr-4',
      )}
    >
      <ExamClock exam={exam} onTimeUp={onTimeUp} />
      {isLargeText ? (
        <IconButton color="primary" {...gridButton} />
      ) : (
        <Button variant="text" {...gridButton} />
      )}
    </View>
  );
}
