export function TaxonListScreen() {
  return null;
}
