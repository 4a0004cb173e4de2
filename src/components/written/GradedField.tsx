import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NameGrade } from '~/domain/trainer/grading';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ScientificName } from '../ScientificName';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const RESULT_STYLES = {
  right: {
    icon: 'checkmark-circle',
    color: 'primary',
    className: 'border-primary bg-primarySubtle',
  },
  partial: {
    icon: 'remove-circle',
    color: 'warning',
    className: 'border-warning bg-warningSubtle',
  },
  wrong: { icon: 'close-circle', color: 'danger', className: 'border-danger bg-dangerSubtle' },
} as const;

interface GradedFieldProps {
  label: string;
  text: string;
  grade: NameGrade;
  /** Shown if the text is wrong. */
  solution: string;
  isUpright?: boolean;
  isGenusOnly?: boolean;
  score?: { points: number; maxPoints: number };
}

/** A typed name with its result, and the right name or spelling below it. */
export function GradedField(props: GradedFieldProps) {
  const { label, text, grade, solution, isUpright, isGenusOnly, score } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const wrongResult = isGenusOnly ? 'partial' : 'wrong';
  const result = grade.isCorrect ? 'right' : wrongResult;
  const { icon, color, className } = RESULT_STYLES[result];
  const resultLabel = t(grade.isCorrect ? 'trainer.correct' : 'trainer.wrong');
  const correction = grade.isCorrect ? grade.correctedSpelling : solution;
  const resultIcon = <Icon name={icon} size={24} color={color} />;

  return (
    <View className="gap-1.5">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <View
        accessible
        className={clsx(
          'min-h-13 rounded-field border-2 px-3.5 py-1.5',
          !isLargeText && 'flex-row items-center gap-3',
          className,
        )}
      >
        {!isLargeText && resultIcon}
        <View className={isLargeText ? undefined : 'flex-1'}>
          {text.trim() === '' ? (
            <Text color="textMuted">{t('trainer.written.noAnswer')}</Text>
          ) : (
            <ScientificName
              name={text.trim()}
              isUpright={isUpright}
              variant="scientificField"
              color="text"
              className={result === 'wrong' ? 'line-through' : undefined}
            />
          )}
        </View>
        <View className="flex-row items-center gap-2">
          {isLargeText && resultIcon}
          <Text variant="labelStrong" color={color}>
            {score ? t('trainer.written.pointsOf', score) : resultLabel}
          </Text>
        </View>
      </View>
      {correction && (
        <Text color="textSecondary">
          {isGenusOnly && `${t('trainer.written.genusOnly')} `}
          {t(grade.isCorrect ? 'trainer.written.spelling' : 'trainer.written.solution')}{' '}
          <ScientificName name={correction} isUpright={isUpright} color="primary" />
        </Text>
      )}
      {grade.correctedSpelling && (
        <Text variant="caption" color="textMuted">
          {t('trainer.written.typoNote')}
        </Text>
      )}
    </View>
  );
}
