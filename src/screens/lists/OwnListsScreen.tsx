export function OwnListsScreen() {
  return null;
}
