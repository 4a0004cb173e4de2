import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureRow } from '~/components/charts/FigureRow';
import { Icon, type IconName } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Level } from '~/domain/catalog';
import { getPointThresholds } from '~/domain/exam/mockExam';
import { useIsLargeText } from '~/theme/largeTextContext';

export function FormatSummary({ level }: { level: Level }) {
  const { t } = useTranslation();
  const format = level.examFormat;
  const thresholds = getPointThresholds(format);
  const { speciesPoints, genusPoints, familyPoints } = format;
  return (
    <>
      <SectionHeader title={t(`exam.mock.${format.isPractice ? 'practice' : 'official'}Format`)} />
      <FigureRow
        figures={[
          { value: String(format.questionCount), label: t('exam.mock.plants') },
          {
            value: String(Math.round(format.timeLimitSeconds / 60)),
            label: t('exam.mock.minutes'),
          },
          {
            value: t('exam.mock.pointValue', { points: thresholds.maxPoints }),
            label: t('exam.mock.points'),
          },
        ]}
      />
      <View className="gap-3 px-4 pb-4 pt-1">
        <RuleRow
          icon="create-outline"
          text={t(
            `trainer.written.${format.acceptsGermanNames ? 'scientificOrGerman' : 'scientificOnly'}`,
          )}
        />
        <RuleRow
          icon="calculator-outline"
          text={t(genusPoints > 0 ? 'exam.mock.scoringWithGenus' : 'exam.mock.scoring', {
            speciesPoints,
            genusPoints,
            familyPoints,
          })}
        />
        <RuleRow icon="ribbon-outline" text={t('exam.mock.thresholds', thresholds)} />
        <RuleRow icon="eye-off-outline" text={t('exam.mock.noFeedback')} />
        {format.isPractice && <RuleRow icon="flask-outline" text={t('exam.mock.practiceNote')} />}
        {level.isApproximate && <RuleRow icon="list-outline" text={t('trainer.approximatePool')} />}
      </View>
    </>
  );
}

function RuleRow({ icon, text }: { icon: IconName; text: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row gap-3">
      {!isLargeText && <Icon name={icon} color="primary" />}
      <Text color="textSecondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
