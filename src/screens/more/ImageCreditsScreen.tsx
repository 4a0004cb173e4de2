export function ImageCreditsScreen() {
  return null;
}
