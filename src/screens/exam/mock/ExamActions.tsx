import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { deleteMockExam } from '~/db/user/mockExams';
import type { LevelCode } from '~/domain/catalog';
import type { MockExam } from '~/domain/exam/mockExam';
import { useAdapters } from '~/hooks/useAdapters';
import { useInstalledPack } from '~/hooks/useContent';
import { useUserWrite } from '~/hooks/useUserWrite';
import { usePush } from '~/navigation/routes';
import { startMockExam } from '~/services/mockExam';
import { requestConfirmation } from '~/stores/confirmationStore';

import { useRemainingSeconds } from './useRemainingSeconds';

export function StartExamButton({ level }: { level: LevelCode }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const pack = useInstalledPack();
  const write = useUserWrite();
  const push = usePush();

  async function startExam() {
    let examId = adapters.createUuid();
    const isStarted = await write(async (connection) => {
      examId = await startMockExam(connection, { id: examId, level }, pack, adapters);
    });
    if (isStarted) push('MockExam', { examId });
  }

  return (
    <Button
      icon="play"
      className="grow"
      label={t('exam.mock.start')}
      shortLabel={t('trainer.startShort')}
      onPress={() => void startExam()}
    />
  );
}

export function ResumeExamButtons({ exam }: { exam: MockExam }) {
  const { t } = useTranslation();
  const write = useUserWrite();
  const push = usePush();
  const hasTimeLeft = useRemainingSeconds(exam) > 0;

  async function confirmDiscarding() {
    const isConfirmed = await requestConfirmation({
      title: t('exam.mock.discardTitle'),
      message: t('exam.mock.discardMessage'),
      confirmLabel: t('exam.mock.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await write((connection) => deleteMockExam(connection, exam.id));
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="trash-outline"
        isCollapsible
        label={t('exam.mock.discard')}
        onPress={() => void confirmDiscarding()}
      />
      <Button
        className="grow"
        label={t(hasTimeLeft ? 'exam.mock.resume' : 'trainer.finish')}
        shortLabel={t(hasTimeLeft ? 'exam.mock.resumeShort' : 'trainer.finishShort')}
        onPress={() => push('MockExam', { examId: exam.id })}
      />
    </>
  );
}
