import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { answerConfirmation, useConfirmationStore } from '~/stores/confirmationStore';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmationHost() {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  return (
    <Sheet title={pending.title} onClose={() => answerConfirmation(false)}>
      <View className="gap-2 px-4">
        <Text variant="paragraph" color="textSecondary" className="pb-3">
          {pending.message}
        </Text>
        <Button
          variant={pending.isDestructive ? 'destructive' : 'filled'}
          label={pending.confirmLabel}
          onPress={() => answerConfirmation(true)}
        />
        <Button
          variant="neutral"
          label={t('common.cancel')}
          onPress={() => answerConfirmation(false)}
        />
      </View>
    </Sheet>
  );
}
