import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/settings/LinkRow';
import { resetTrainerProgress } from '~/db/user/resetTrainerProgress';
import { useUserWrite } from '~/hooks/useUserWrite';
import { requestConfirmation } from '~/stores/confirmationStore';
import { showToast } from '~/stores/toastStore';

export function ResetProgressRow() {
  const { t } = useTranslation();
  const write = useUserWrite();

  async function resetProgress() {
    const isConfirmed = await requestConfirmation({
      title: t('more.reset.title'),
      message: t('more.reset.message'),
      confirmLabel: t('more.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await write(resetTrainerProgress))) {
      showToast({ message: t('more.reset.done') });
    }
  }

  return (
    <LinkRow
      isDestructive
      icon="refresh-outline"
      label={t('more.reset.row')}
      onPress={() => void resetProgress()}
    />
  );
}
