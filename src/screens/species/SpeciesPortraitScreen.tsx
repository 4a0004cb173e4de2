export function SpeciesPortraitScreen() {
  return null;
}
