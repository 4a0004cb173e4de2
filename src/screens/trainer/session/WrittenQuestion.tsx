import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { GradedAnswer } from '~/components/written/GradedAnswer';
import { GradedField } from '~/components/written/GradedField';
import { NameField } from '~/components/written/NameField';
import { WrittenAnswerFields } from '~/components/written/WrittenAnswerFields';
import type { Taxon } from '~/domain/catalog';
import {
  getGradingRules,
  gradeGenus,
  gradeTaxonName,
  gradeWrittenAnswer,
  type WrittenAnswer,
} from '~/domain/trainer/grading';
import { getAskedTaxon } from '~/domain/trainer/question';
import { useCatalog } from '~/hooks/useContent';

import { QuestionLayout } from './QuestionLayout';
import type { QuestionProps } from './questionProps';

export function WrittenQuestion(props: QuestionProps) {
  const { subject } = props.plan.session;
  if (subject === 'species') return <WrittenSpeciesQuestion {...props} />;
  return <WrittenTaxonQuestion {...props} taxon={getAskedTaxon(props.question.species, subject)} />;
}

function WrittenSpeciesQuestion(props: QuestionProps) {
  const { plan, question, answer, onAnswer } = props;
  const catalog = useCatalog();
  const rules = getGradingRules(plan.session.scope, catalog);
  const [draft, setDraft] = useState<WrittenAnswer>({ speciesText: '', familyText: '' });

  function checkAnswer() {
    Keyboard.dismiss();
    const grade = gradeWrittenAnswer(draft, question.species, catalog, rules);
    onAnswer({
      isCorrect: grade.species.isCorrect,
      chosenSpecies: grade.namedSpecies,
      written: { ...draft, grade },
    });
  }

  return (
    <QuestionLayout {...props} isSolved={!!answer} actions={<CheckButton onPress={checkAnswer} />}>
      {answer?.written ? (
        <GradedAnswer
          species={question.species}
          answer={answer.written}
          grade={answer.written.grade}
          rules={rules}
        />
      ) : (
        <WrittenAnswerFields
          answer={draft}
          rules={rules}
          onChange={setDraft}
          onSubmit={checkAnswer}
        />
      )}
    </QuestionLayout>
  );
}

function WrittenTaxonQuestion({ taxon, ...props }: QuestionProps & { taxon: Taxon }) {
  const { plan, question, answer, onAnswer } = props;
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [text, setText] = useState('');
  const label = t(`common.ranks.${taxon.rank}`);

  function checkAnswer() {
    Keyboard.dismiss();
    const rules = getGradingRules(plan.session.scope, catalog);
    const grade =
      taxon.rank === 'genus'
        ? gradeGenus(text, question.species, catalog, rules)
        : gradeTaxonName(text, taxon, catalog, rules);
    onAnswer({ isCorrect: grade.isCorrect, chosenSpecies: null, writtenTaxon: { text, grade } });
  }

  return (
    <QuestionLayout {...props} isSolved={!!answer} actions={<CheckButton onPress={checkAnswer} />}>
      <View className="px-4">
        {answer?.writtenTaxon ? (
          <GradedField
            {...answer.writtenTaxon}
            label={label}
            solution={taxon.scientificName}
            isUpright={taxon.rank === 'family'}
          />
        ) : (
          <NameField
            label={label}
            value={text}
            onChangeText={setText}
            enterKeyHint="done"
            onSubmitEditing={checkAnswer}
          />
        )}
      </View>
    </QuestionLayout>
  );
}

function CheckButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <Button className="grow" label={t('trainer.written.check')} onPress={onPress} />;
}
