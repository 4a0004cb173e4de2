import type { TFunction } from 'i18next';

import type { DailyTarget } from '~/domain/exam/dailyTarget';
import type { ExamPlan } from '~/services/examPlan';

export function formatCountdown({ dayCount }: ExamPlan, t: TFunction): string {
  if (dayCount > 0) return t('exam.plan.daysLeft', { count: dayCount });
  return t(dayCount === 0 ? 'exam.plan.examToday' : 'exam.plan.examPast');
}

/** Returns what is shown instead of a target, or null if `plan` has one. */
export function formatMissingTarget(plan: ExamPlan, t: TFunction): string | null {
  if (plan.dayCount < 0) return t('exam.plan.examPastDetail');
  if (plan.dayCount === 0) return t('exam.plan.examTodayDetail');
  return plan.speciesIds.length === 0 ? t('exam.plan.emptyScope') : null;
}

export function formatTargetProgress(plan: ExamPlan, target: DailyTarget, t: TFunction): string {
  const counts = { doneCount: plan.answeredTodayCount, targetCount: target.questionCount };
  return counts.doneCount >= counts.targetCount
    ? t('exam.plan.targetReached')
    : t('exam.plan.targetProgress', counts);
}
