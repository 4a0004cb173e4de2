import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PhotoGallery } from '~/components/images/PhotoGallery';
import { FormScrollView } from '~/components/ui/FormScrollView';
import { WrittenAnswerFields } from '~/components/written/WrittenAnswerFields';
import type { MockExamQuestion } from '~/domain/exam/mockExam';
import type { GradingRules, WrittenAnswer } from '~/domain/trainer/grading';

import { FeatureHint } from '../../trainer/session/FeatureHint';

const PICTURE_HEIGHT_SHARE = 0.42;
const PICTURE_HEIGHT_SHARE_WITH_HINT = 0.34;

interface ExamQuestionProps {
  question: MockExamQuestion;
  rules: GradingRules;
  footer: ReactNode;
  onChange: (answer: WrittenAnswer) => void;
  onSubmit: () => void;
}

export function ExamQuestion({ question, rules, footer, onChange, onSubmit }: ExamQuestionProps) {
  const { species, images } = question;
  // A drawing cannot separate every pair of grasses or hawkweeds.
  const hasHint = images.length === 0 || images[0].kind === 'drawing';
  const heightShare = hasHint ? PICTURE_HEIGHT_SHARE_WITH_HINT : PICTURE_HEIGHT_SHARE;
  const pictureHeight = useWindowDimensions().height * heightShare;
  return (
    <FormScrollView footer={footer}>
      {images.length > 0 && <PhotoGallery isAnonymous images={images} height={pictureHeight} />}
      <View className="pt-4">
        {hasHint && <FeatureHint species={species} />}
        <WrittenAnswerFields
          answer={question}
          rules={rules}
          onChange={onChange}
          onSubmit={onSubmit}
        />
      </View>
    </FormScrollView>
  );
}
