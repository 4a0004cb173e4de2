import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { isAnswered, type MockExamQuestion } from '~/domain/exam/mockExam';

interface QuestionGridSheetProps {
  questions: MockExamQuestion[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onHandIn: () => void;
  onClose: () => void;
}

export function QuestionGridSheet(props: QuestionGridSheetProps) {
  const { questions, currentIndex, onSelect, onHandIn, onClose } = props;
  const { t } = useTranslation();
  const counts = { answeredCount: questions.filter(isAnswered).length, total: questions.length };
  return (
    <Sheet title={t('exam.mock.answeredCount', counts)} onClose={onClose}>
      <View className="flex-row flex-wrap px-3">
        {questions.map((question, index) => {
          const hasAnswer = isAnswered(question);
          const position = index + 1;
          return (
            <Pressable
              key={question.index}
              role="button"
              aria-label={t(`exam.mock.${hasAnswer ? 'answered' : 'open'}Plant`, { position })}
              accessibilityState={{ selected: index === currentIndex }}
              onPress={() => onSelect(index)}
              className="w-[19.9%] p-1 active:opacity-70"
            >
              <View
                className={clsx(
                  'min-h-14 items-center justify-center gap-0.5 rounded-field border-2 py-1',
                  hasAnswer ? 'bg-primarySubtle' : 'bg-fieldFill',
                  index === currentIndex ? 'border-primary' : 'border-transparent',
                )}
              >
                <Text variant="headline" color={hasAnswer ? 'primary' : 'text'}>
                  {position}
                </Text>
                <View
                  className={clsx(
                    'h-1 w-5 rounded-full',
                    hasAnswer ? 'bg-primary' : 'bg-transparent',
                  )}
                />
              </View>
            </Pressable>
          );
        })}
      </View>
      <Button className="mx-4 mt-4" label={t('exam.mock.handIn')} onPress={onHandIn} />
    </Sheet>
  );
}
