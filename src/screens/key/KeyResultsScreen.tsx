export function KeyResultsScreen() {
  return null;
}
