export function ContentStorageScreen() {
  return null;
}
