scientific_name: Ononis
family: Fabaceae
common_names:
  de: Hauhechel
  en: Restharrows
intro:
  de: >-
    Die drüsig klebrigen Stauden und Halbsträucher wachsen auf trockenen Weiden und riechen oft
    streng. Manche tragen Dornen. Ihre großen, meist rosa Blüten bieten keinen Nektar, sondern
    pumpen Pollen auf besuchende Bienen.
  en: >-
    These sticky, glandular perennials and subshrubs grow in dry pastures and often smell rank.
    Some bear thorns. Their large, mostly pink flowers offer no nectar but pump pollen onto visiting
    bees.
features:
  - organ: leaf
    de: Blätter ein- bis dreizählig, gezähnt, drüsig
    en: Leaves with one to three toothed, glandular leaflets
  - organ: flower
    de: Blüten blattachselständig, alle zehn Staubfäden verwachsen
    en: Flowers in the leaf axils, all ten filaments fused
