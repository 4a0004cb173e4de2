scientific_name: Sherardia
family: Rubiaceae
common_names:
  de: Ackerröte
  en: Field madder
intro:
  de: >-
    Die einzige Art der Gattung stammt aus dem Mittelmeergebiet und wurde mit Saatgut weltweit
    verschleppt. Sie sieht aus wie ein kleines, lila blühendes Labkraut, besitzt aber im Unterschied
    zu diesem einen erkennbaren Kelch.
  en: >-
    The only species of the genus comes from the Mediterranean and has been carried round the
    world with crop seed. It looks like a small, lilac-flowered bedstraw but, unlike a bedstraw,
    has a recognisable calyx.
features:
  - organ: flower
    de: Köpfchen von verwachsenen Hüllblättern umgeben
    en: Heads surrounded by fused bracts
  - organ: fruit
    de: Früchte von meist sechs Kelchzähnen gekrönt
    en: Fruits crowned by usually six calyx teeth
