scientific_name: Chrysosplenium
family: Saxifragaceae
common_names:
  de: Milzkraut
  en: Golden-saxifrages
intro:
  de: >-
    Niedrige, saftige Stauden schattiger Quellen und Bachufer, deren gelbe Hochblätter die fehlende
    Krone ersetzen. Die beiden heimischen Arten unterscheidet man an der wechsel- oder gegenständigen
    Blattstellung.
  en: >-
    Low, succulent perennials of shady springs and stream banks, whose yellow bracts stand in
    for the missing corolla. The two native species are told apart by their alternate or opposite
    leaves.
features:
  - organ: flower
    de: Blüten vierzählig, ohne Kronblätter, acht Staubblätter
    en: Flowers four-parted, without petals, eight stamens
  - organ: leaf
    de: Blätter rundlich, gekerbt, die obersten gelb
    en: Leaves rounded, crenate, the uppermost yellow
