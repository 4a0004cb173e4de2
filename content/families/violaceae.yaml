scientific_name: Violaceae
synonyms: []
common_names:
  de: Veilchengewächse
  en: Violet family
intro:
  de: >-
    In den Tropen gehören viele Gehölze zu dieser Familie, in Mitteleuropa nur die niedrigen Kräuter
    der Gattung Viola. Zwei Staubblätter reichen mit nektarbildenden Fortsätzen in den Sporn des
    untersten Kronblatts. Viele Arten bilden im Sommer zusätzlich geschlossene, selbstbefruchtende
    Blüten. Die Samen werden ausgeschleudert oder wegen ihres Ölkörpers von Ameisen verschleppt.
  en: >-
    In the tropics this family includes many woody plants, in central Europe only the low herbs
    of the genus Viola. Two stamens reach into the spur of the lowest petal with nectar-producing
    tails. Many species also make closed, self-fertilising flowers in summer. The seeds are shot
    out, or carried off by ants for their oily appendage.
features:
  - organ: flower
    de: Fünf freie, ungleiche Kronblätter, das unterste gespornt
    en: Five free, unequal petals, the lowest spurred
  - organ: flower
    de: Einzelblüten, Kelchblätter mit rückwärtigen Anhängseln
    en: Solitary flowers, sepals with backward appendages
  - organ: fruit
    de: Dreiklappige Kapsel
    en: Three-valved capsule
  - organ: leaf
    de: Blätter gestielt, gekerbt, mit Nebenblättern
    en: Leaves stalked, crenate, with stipules
