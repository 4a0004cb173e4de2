import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import type { GradingRules, WrittenAnswer } from '~/domain/trainer/grading';

import { NameField } from './NameField';

interface WrittenAnswerFieldsProps {
  answer: WrittenAnswer;
  rules: GradingRules;
  onChange: (answer: WrittenAnswer) => void;
  onSubmit: () => void;
}

export function WrittenAnswerFields(props: WrittenAnswerFieldsProps) {
  const { answer, rules, onChange, onSubmit } = props;
  const { t } = useTranslation();
  const familyField = useRef<TextInput>(null);
  return (
    <View className="gap-3 px-4">
      <NameField
        label={t('trainer.written.species')}
        value={answer.speciesText}
        onChangeText={(speciesText) => onChange({ ...answer, speciesText })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => familyField.current?.focus()}
      />
      <NameField
        ref={familyField}
        label={t('common.ranks.family')}
        hint={t(
          `trainer.written.${rules.acceptsGermanNames ? 'scientificOrGerman' : 'scientificOnly'}`,
        )}
        value={answer.familyText}
        onChangeText={(familyText) => onChange({ ...answer, familyText })}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
