scientific_name: Cornus
family: Cornaceae
common_names:
  de: Hartriegel
  en: Dogwoods
intro:
  de: >-
    Zwei Arten sind bei uns als Sträucher verbreitet, weitere verwildern aus Pflanzungen. Sie
    blühen sehr verschieden, sind aber im Laub kaum zu trennen. Lateinisch cornu, Horn, wird auf
    das harte Holz bezogen.
  en: >-
    Two species are widespread here as shrubs, and others escape from plantings. They flower very
    differently but are hard to separate in leaf. The name is linked to Latin cornu, horn, for
    the hard wood.
features:
  - organ: leaf
    de: Blätter ganzrandig, Seitennerven bogig zur Spitze laufend
    en: Leaves entire, side veins arching towards the tip
  - organ: flower
    de: Blüten vierzählig, in Dolden oder Schirmrispen
    en: Flowers four-parted, in umbels or flat-topped clusters
