export function ExamPlanScreen() {
  return null;
}
