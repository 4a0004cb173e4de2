scientific_name: Pinaceae
synonyms: []
common_names:
  de: Kieferngewächse
  en: Pine family
intro:
  de: >-
    Die größte Familie der Nadelgehölze bildet mit über zweihundert Arten die Taiga und die Bergwälder
    der Nordhalbkugel. Als Nacktsamer haben sie keine Früchte; die Samen liegen paarweise offen
    auf den Zapfenschuppen. Der Wind überträgt den Pollen, und alle leben in Gemeinschaft mit
    Wurzelpilzen. Die Gattungen erkennt man daran, wie die Nadeln am Zweig sitzen.
  en: >-
    The largest family of conifers, with over two hundred species, forms the taiga and the mountain
    forests of the northern hemisphere. Being gymnosperms they have no true fruits; the seeds
    lie exposed in pairs on the cone scales. Wind carries the pollen, and all live in partnership
    with root fungi. The genera are recognised by the way the needles sit on the twig.
features:
  - organ: habit
    de: Harzreiche, einhäusige Bäume, selten Sträucher
    en: Resinous, monoecious trees, rarely shrubs
  - organ: leaf
    de: Nadeln schraubig gestellt oder an Kurztrieben gebündelt
    en: Needles spirally set or bundled on short shoots
  - organ: fruit
    de: Holzige Zapfen mit schraubig angeordneten Schuppen
    en: Woody cones with spirally arranged scales
  - organ: fruit
    de: Je Schuppe zwei meist geflügelte Samen
    en: Two usually winged seeds per scale
