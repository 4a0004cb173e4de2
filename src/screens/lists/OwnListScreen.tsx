export function OwnListScreen() {
  return null;
}
