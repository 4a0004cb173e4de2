import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Species } from '~/domain/catalog';
import {
  type GradingRules,
  sumPoints,
  type WrittenAnswer,
  type WrittenGrade,
} from '~/domain/trainer/grading';
import { useIsLargeText } from '~/theme/largeTextContext';

import { SpeciesNames } from '../SpeciesNames';
import { GradedField } from './GradedField';
import { Text } from '../ui/Text';

interface GradedAnswerProps {
  species: Species;
  answer: WrittenAnswer;
  grade: WrittenGrade;
  rules: GradingRules;
}

/** The species with the points for it, and the two graded fields. */
export function GradedAnswer({ species, answer, grade, rules }: GradedAnswerProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const total = { points: sumPoints(grade), maxPoints: sumPoints(rules) };
  return (
    <View className="gap-3.5 px-4">
      <View className={isLargeText ? 'gap-1' : 'flex-row items-center gap-3'}>
        <View className={isLargeText ? undefined : 'flex-1'}>
          <SpeciesNames species={species} />
        </View>
        <View accessible className={isLargeText ? 'flex-row items-center gap-2' : 'items-end'}>
          <Text variant="title">{t('trainer.written.pointsOf', total)}</Text>
          <Text variant="caption" color="textMuted">
            {t('trainer.written.points')}
          </Text>
        </View>
      </View>
      <GradedField
        label={t('trainer.written.species')}
        text={answer.speciesText}
        grade={grade.species}
        solution={species.scientificName}
        isGenusOnly={grade.isGenusOnly}
        score={{ points: grade.speciesPoints, maxPoints: rules.speciesPoints }}
      />
      <GradedField
        isUpright
        label={t('common.ranks.family')}
        text={answer.familyText}
        grade={grade.family}
        solution={species.family.scientificName}
        score={{ points: grade.familyPoints, maxPoints: rules.familyPoints }}
      />
    </View>
  );
}
