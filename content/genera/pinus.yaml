scientific_name: Pinus
family: Pinaceae
common_names:
  de: Kiefern, Föhren
  en: Pines
intro:
  de: >-
    Mit über hundert Arten ist dies die größte Gattung der Nadelgehölze. Die meisten brauchen
    viel Licht und begnügen sich mit kargen Böden. Man bestimmt sie nach Nadelzahl je Kurztrieb,
    Rinde und Zapfenschuppen.
  en: >-
    With over a hundred species, this is the largest genus of conifers. Most need plenty of light
    and make do with poor soil. They are identified by the number of needles per bundle, the bark
    and the cone scales.
features:
  - organ: leaf
    de: Lange Nadeln zu zwei bis fünf gebündelt
    en: Long needles in bundles of two to five
  - organ: fruit
    de: Zapfenschuppen holzig, vorn mit verdicktem Schild
    en: Cone scales woody, with a thickened shield at the tip
