import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { LoadingIndicator } from '~/components/ui/QueryView';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { isAnswered } from '~/domain/exam/mockExam';
import { useAndroidBack } from '~/hooks/useAndroidBack';
import { usePrefetchedImage } from '~/hooks/usePrefetchedImage';
import type { LoadedMockExam } from '~/services/mockExam';
import { answerConfirmation, requestConfirmation } from '~/stores/confirmationStore';
import { showToast } from '~/stores/toastStore';

import { ExamQuestion } from './ExamQuestion';
import { ExamToolbar } from './ExamToolbar';
import { QuestionGridSheet } from './QuestionGridSheet';
import { useExamSitting } from './useExamSitting';
import { SessionHeader } from '../../trainer/session/SessionHeader';

interface RunningExamProps {
  loadedExam: LoadedMockExam;
  onEnded: () => void;
  onLeave: () => void;
}

export function RunningExam({ loadedExam, onEnded, onLeave }: RunningExamProps) {
  const { t } = useTranslation();
  const { exam } = loadedExam;
  const { questions, currentIndex, openQuestion, changeAnswer, handIn } =
    useExamSitting(loadedExam);
  const [phase, setPhase] = useState<'answering' | 'handingIn' | 'handInFailed'>('answering');
  const [isGridOpen, setIsGridOpen] = useState(false);
  const answeredCount = questions.filter(isAnswered).length;
  const isLast = currentIndex === questions.length - 1;
  usePrefetchedImage(questions.at(currentIndex + 1)?.images.at(0));
  useAndroidBack(() => void confirmLeaving(), phase === 'answering');
  // `onEnded` replaces the top screen, which must still be this one when the write has finished.
  useAndroidBack(() => undefined, phase === 'handingIn');

  function goToQuestion(index: number) {
    Keyboard.dismiss();
    setIsGridOpen(false);
    openQuestion(index);
  }

  async function endExam(): Promise<boolean> {
    setPhase('handingIn');
    const hasEnded = await handIn();
    if (hasEnded) onEnded();
    else setPhase('handInFailed');
    return hasEnded;
  }

  async function handleTimeUp() {
    Keyboard.dismiss();
    answerConfirmation(false);
    if (await endExam()) showToast({ message: t('exam.mock.timeUp') });
  }

  async function confirmHandIn() {
    setIsGridOpen(false);
    const openCount = questions.length - answeredCount;
    const isConfirmed = await requestConfirmation({
      title: t('exam.mock.handInTitle'),
      message:
        openCount > 0
          ? t('exam.mock.handInIncomplete', { count: openCount })
          : t('exam.mock.handInComplete'),
      confirmLabel: t('exam.mock.handInConfirm'),
    });
    if (isConfirmed) await endExam();
  }

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: t('exam.mock.quitTitle'),
      message: t('exam.mock.quitMessage'),
      confirmLabel: t('exam.mock.quitConfirm'),
    });
    if (isConfirmed) onLeave();
  }

  if (phase === 'handingIn') return <LoadingIndicator />;
  if (phase === 'handInFailed') {
    return (
      <>
        <NavigationBar title={t('exam.mock.title')} />
        <StatusMessage
          isError
          icon="alert-circle-outline"
          title={t('exam.mock.handInFailed')}
          message={t('common.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => void endExam() }}
        />
      </>
    );
  }

  const goForward = () => (isLast ? void confirmHandIn() : goToQuestion(currentIndex + 1));
  const footer = (
    <ActionBar>
      {currentIndex > 0 && (
        <View className="rounded-full bg-fieldFill p-1">
          <IconButton
            icon="arrow-back"
            label={t('exam.mock.previous')}
            onPress={() => goToQuestion(currentIndex - 1)}
          />
        </View>
      )}
      <Button
        className="grow"
        trailingIcon={isLast ? 'checkmark' : 'arrow-forward'}
        label={t(isLast ? 'exam.mock.handIn' : 'trainer.next')}
        onPress={goForward}
      />
    </ActionBar>
  );
  return (
    <>
      <SessionHeader
        position={currentIndex + 1}
        count={questions.length}
        answeredCount={answeredCount}
        onQuit={() => void confirmLeaving()}
      />
      <ExamToolbar
        exam={exam}
        onTimeUp={() => void handleTimeUp()}
        onOpenGrid={() => setIsGridOpen(true)}
      />
      <ExamQuestion
        key={currentIndex}
        question={questions[currentIndex]}
        rules={exam.format}
        footer={footer}
        onChange={changeAnswer}
        onSubmit={goForward}
      />
      {isGridOpen && (
        <QuestionGridSheet
          questions={questions}
          currentIndex={currentIndex}
          onSelect={goToQuestion}
          onHandIn={() => void confirmHandIn()}
          onClose={() => setIsGridOpen(false)}
        />
      )}
    </>
  );
}
