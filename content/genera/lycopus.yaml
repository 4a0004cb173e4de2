scientific_name: Lycopus
family: Lamiaceae
common_names:
  de: Wolfstrapp
  en: Gypsyworts
intro:
  de: >-
    Diese Ausläufer treibenden Sumpfstauden der Nordhalbkugel stehen den Minzen nahe und haben
    wie sie kaum zweilippige Blüten. Es fehlt ihnen aber der Duft, und zwei der vier Staubblätter
    sind verkümmert.
  en: >-
    These running marsh perennials of the northern hemisphere are close to the mints and, like
    them, have scarcely two-lipped flowers. They lack the scent, however, and two of the four
    stamens are vestigial.
features:
  - organ: flower
    de: Blüten klein, weiß, vierzipflig, mit zwei Staubblättern
    en: Flowers small, white, four-lobed, with two stamens
  - organ: leaf
    de: Blätter grob gesägt bis fiederspaltig, nicht aromatisch
    en: Leaves coarsely serrate to pinnately cut, not aromatic
