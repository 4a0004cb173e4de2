import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { EMPTY_ANSWERS } from '~/domain/key/keyAnswers';
import { setKeyAnswers, useKeyStore } from '~/stores/keyStore';
import { showToast } from '~/stores/toastStore';

export function ResetButton({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const hasAnswers = useKeyStore(
    ({ answers }) => answers.choiceCodes.length + answers.skippedTraitCodes.length > 0,
  );
  if (!hasAnswers) return null;

  const resetAnswers = () => {
    const { answers } = useKeyStore.getState();
    setKeyAnswers(EMPTY_ANSWERS);
    showToast({
      message: t('key.resetDone'),
      action: { label: t('common.undo'), onPress: () => setKeyAnswers(answers) },
    });
  };
  return isIconOnly ? (
    <IconButton icon="refresh" color="primary" label={t('key.reset')} onPress={resetAnswers} />
  ) : (
    <Button variant="text" label={t('key.reset')} onPress={resetAnswers} />
  );
}
