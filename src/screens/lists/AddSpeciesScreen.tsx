export function AddSpeciesScreen() {
  return null;
}
