export function MockExamScreen() {
  return null;
}
