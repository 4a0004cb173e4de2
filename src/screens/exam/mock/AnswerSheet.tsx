import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGallery } from '~/components/images/PhotoGallery';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { GradedAnswer } from '~/components/written/GradedAnswer';
import type { MockExamQuestion } from '~/domain/exam/mockExam';
import { gradeWrittenAnswer, type GradingRules } from '~/domain/trainer/grading';
import { useCatalog } from '~/hooks/useContent';
import { usePush } from '~/navigation/routes';

const PICTURE_HEIGHT = 220;

interface AnswerSheetProps {
  question: MockExamQuestion;
  rules: GradingRules;
  onClose: () => void;
}

/** One graded answer with the picture that was shown. */
export function AnswerSheet({ question, rules, onClose }: AnswerSheetProps) {
  const { t } = useTranslation();
  const push = usePush();
  const { species, images } = question;
  const grade = gradeWrittenAnswer(question, species, useCatalog(), rules);
  const confusedSpecies = grade.species.isCorrect ? null : grade.namedSpecies;

  function openPortrait() {
    onClose();
    push('SpeciesPortrait', { speciesId: species.id });
  }

  function openComparison(secondSpeciesId: number) {
    onClose();
    push('Compare', { firstSpeciesId: species.id, secondSpeciesId });
  }

  return (
    <Sheet title={t('exam.mock.plant', { position: question.index + 1 })} onClose={onClose}>
      <View className="gap-4">
        {images.length > 0 && <PhotoGallery images={images} height={PICTURE_HEIGHT} />}
        <GradedAnswer species={species} answer={question} grade={grade} rules={rules} />
        <View className="flex-row flex-wrap gap-3 px-4">
          <Button
            variant="tonal"
            className="grow"
            label={t('trainer.portrait')}
            onPress={openPortrait}
          />
          {confusedSpecies && (
            <Button
              variant="tonal"
              className="grow"
              label={t('trainer.compare.title')}
              onPress={() => openComparison(confusedSpecies.id)}
            />
          )}
        </View>
      </View>
    </Sheet>
  );
}
