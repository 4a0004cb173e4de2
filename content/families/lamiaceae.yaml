scientific_name: Lamiaceae
synonyms: [Labiatae]
common_names:
  de: Lippenblütler
  en: Dead-nettle family
intro:
  de: >-
    Rund 7000 Arten zählt diese Familie, die im Mittelmeergebiet besonders vielfältig ist. Viele
    duften durch ätherische Öle aus Drüsenhaaren. Die Unterlippe dient Bienen und Hummeln als
    Landeplatz, die Oberlippe birgt meist Staubblätter und Griffel. Ähnliche Rachenblüten gibt
    es auch bei Sommerwurz- und Wegerichgewächsen; ein Blick in den verblühten Kelch entscheidet,
    denn dort liegen vier Teilfrüchte statt einer Kapsel.
  en: >-
    This family numbers about 7000 species and is especially diverse around the Mediterranean.
    Many are scented with essential oils from glandular hairs. The lower lip serves bees as a
    landing stage, while the upper usually shelters the stamens and style. Similar flowers occur
    in the broomrape and plantain families; a look into an old calyx settles the matter, for here
    it holds four nutlets rather than a capsule.
features:
  - organ: stem
    de: Stängel vierkantig
    en: Stem square in section
  - organ: leaf
    de: Blätter kreuzgegenständig, ohne Nebenblätter, oft aromatisch
    en: Leaves in crossed pairs, without stipules, often aromatic
  - organ: flower
    de: Krone verwachsen, meist zweilippig; Blüten in Scheinquirlen
    en: Corolla fused, usually two-lipped; flowers in whorls
  - organ: fruit
    de: Vier Teilfrüchte am Grund des Kelchs
    en: Four nutlets at the bottom of the calyx
