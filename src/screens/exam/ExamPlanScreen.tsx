import { useTranslation } from 'react-i18next';

import { ScopePicker } from '~/components/ScopePicker';
import { PickerNavigationBar } from '~/components/ui/PickerNavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { deleteExamDate, writeExamDate } from '~/db/user/examDates';
import type { LocalDate } from '~/domain/localDate';
import { useUserWrite } from '~/hooks/useUserWrite';
import type { ScreenProps } from '~/navigation/routes';
import { showToast } from '~/stores/toastStore';

import { ExamDateForm } from './plan/ExamDateForm';
import { PlanOverview } from './plan/PlanOverview';
import { useExamPlan } from './plan/useExamPlan';

export function ExamPlanScreen({ route, navigation }: ScreenProps<'ExamPlan'>) {
  const { t } = useTranslation();
  const { scope } = route.params;
  const write = useUserWrite();
  const planQuery = useExamPlan(scope);

  function saveDate(date: LocalDate) {
    void write((connection) => writeExamDate(connection, scope, date));
  }

  async function removeDate(date: LocalDate) {
    if (!(await write((connection) => deleteExamDate(connection, scope)))) return;
    showToast({
      message: t('exam.plan.dateRemoved'),
      action: { label: t('common.undo'), onPress: () => saveDate(date) },
    });
  }

  return (
    <Screen>
      <PickerNavigationBar title={t('exam.plan.title')}>
        <ScopePicker scope={scope} onChange={(scope) => navigation.setParams({ scope })} />
      </PickerNavigationBar>
      <QueryView query={planQuery}>
        {(plan) =>
          plan ? (
            <PlanOverview
              plan={plan}
              onChangeDate={saveDate}
              onRemoveDate={() => void removeDate(plan.examDate)}
            />
          ) : (
            <ExamDateForm onSave={saveDate} />
          )
        }
      </QueryView>
    </Screen>
  );
}
