import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import type { Subject } from '~/domain/trainer/sessionSetup';
import { useIsLargeText } from '~/theme/largeTextContext';

interface QuestionPromptProps {
  subject: Subject;
  isHintOpen: boolean;
  onToggleHint: () => void;
}

export function QuestionPrompt({ subject, isHintOpen, onToggleHint }: QuestionPromptProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hintLabel = t(isHintOpen ? 'trainer.hideFeatures' : 'trainer.showFeatures');
  return (
    <View className="min-h-13 flex-row items-center gap-2 px-4 py-1">
      <Text role="heading" variant="title" className="flex-1">
        {t(`trainer.prompts.${subject}`)}
      </Text>
      {isLargeText ? (
        <IconButton
          icon={isHintOpen ? 'bulb' : 'bulb-outline'}
          color="primary"
          label={hintLabel}
          onPress={onToggleHint}
        />
      ) : (
        <Button variant="text" label={hintLabel} onPress={onToggleHint} />
      )}
    </View>
  );
}
