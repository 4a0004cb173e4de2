export function MockExamsScreen() {
  return null;
}
