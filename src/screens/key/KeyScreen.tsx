export function KeyScreen() {
  return null;
}
