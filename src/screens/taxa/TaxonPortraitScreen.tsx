export function TaxonPortraitScreen() {
  return null;
}
