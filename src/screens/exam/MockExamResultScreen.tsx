export function MockExamResultScreen() {
  return null;
}
