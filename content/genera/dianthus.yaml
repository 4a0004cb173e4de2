scientific_name: Dianthus
family: Caryophyllaceae
common_names:
  de: Nelke
  en: Pinks
intro:
  de: >-
    Die «Blume des Zeus» umfasst etwa 300 Arten sonniger, magerer Standorte. Tagfalter und Schwärmer
    erreichen den Nektar in der engen Kelchröhre. Die wild wachsenden Arten stehen vielerorts
    unter Schutz.
  en: >-
    The 'flower of Zeus' comprises about 300 species of sunny, infertile places. Butterflies and
    hawk-moths reach the nectar in the narrow calyx tube. The wild species are protected in many
    areas.
features:
  - organ: flower
    de: Kelchröhre am Grund mit Außenkelchschuppen
    en: Calyx tube with epicalyx scales at the base
  - organ: flower
    de: Kronblätter gezähnt oder zerschlitzt, zwei Griffel
    en: Petals toothed or fringed, two styles
  - organ: leaf
    de: Blätter grasartig, paarweise verwachsen
    en: Leaves grass-like, joined in pairs
