import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { endSession, insertSession } from '~/db/user/sessions';
import { useAdapters } from '~/hooks/useAdapters';
import { useAndroidBack } from '~/hooks/useAndroidBack';
import { useInstalledPack } from '~/hooks/useContent';
import { useUserDatabase } from '~/hooks/useUserDatabase';
import { useUserWrite } from '~/hooks/useUserWrite';
import type { ScreenProps } from '~/navigation/routes';
import { planSession, type SessionPlan } from '~/services/planSession';
import { createSessionStore } from '~/stores/sessionStore';
import { showToast } from '~/stores/toastStore';

import { QuestionView } from './session/QuestionView';
import { SessionHeader } from './session/SessionHeader';
import { SessionSummary } from './summary/SessionSummary';

export function TrainerSessionScreen({ route, navigation }: ScreenProps<'TrainerSession'>) {
  const { t } = useTranslation();
  const pack = useInstalledPack();
  const userDatabase = useUserDatabase();
  const adapters = useAdapters();
  const planQuery = useQuery({
    queryKey: ['sessionPlan', route.key],
    queryFn: () => planSession(route.params, pack, userDatabase, adapters),
    gcTime: 0,
  });
  return (
    <Screen>
      {planQuery.isError && <NavigationBar title={t('trainer.title')} />}
      <QueryView query={planQuery}>
        {(plan) => (
          <RunningSession
            plan={plan}
            onAgain={() => navigation.replace('TrainerSession', route.params)}
            onClose={() => navigation.isFocused() && navigation.goBack()}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface RunningSessionProps {
  plan: SessionPlan;
  onAgain: () => void;
  onClose: () => void;
}

function RunningSession({ plan, onAgain, onClose }: RunningSessionProps) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const write = useUserWrite();
  const [store] = useState(() => createSessionStore(plan, write, adapters));
  const state = useStore(store);
  const { questions, questionIndex, answers } = state;
  const isComplete = questionIndex >= questions.length;
  useSessionRecord(plan, isComplete);

  function quitSession() {
    if (answers.length > 0) showToast({ message: t('trainer.progressSaved') });
    onClose();
  }
  useAndroidBack(quitSession, useIsFocused() && !isComplete);

  if (questions.length === 0) {
    return (
      <StatusMessage
        icon="leaf-outline"
        title={t('trainer.emptySessionTitle')}
        message={t('trainer.emptySessionMessage')}
        action={{ label: t('common.back'), onPress: onClose }}
      />
    );
  }
  if (isComplete) {
    return (
      <SessionSummary
        setup={plan.session}
        results={questions.map((question, index) => ({ question, answer: answers[index] }))}
        onAgain={() => state.leaveSummary(onAgain)}
        onDone={() => state.leaveSummary(onClose)}
      />
    );
  }
  return (
    <>
      <SessionHeader
        position={questionIndex + 1}
        count={questions.length}
        answeredCount={answers.length}
        onQuit={quitSession}
      />
      <QuestionView key={`${questionIndex}/${questions.length}`} plan={plan} state={state} />
    </>
  );
}

/** Stores the session at its start, and its end on completion or when the screen is left. */
function useSessionRecord({ session }: SessionPlan, isComplete: boolean): void {
  const { getCurrentTime } = useAdapters();
  const write = useUserWrite();
  const recordStart = useEffectEvent(() =>
    write((connection) => insertSession(connection, session)),
  );
  const recordEnd = useEffectEvent(() => {
    const endedAt = new Date(getCurrentTime()).toISOString();
    return write((connection) => endSession(connection, session.id, endedAt));
  });
  useEffect(() => {
    if (isComplete) return;
    void recordStart();
    return () => void recordEnd();
  }, [isComplete]);
}
