scientific_name: Nardus
family: Poaceae
common_names:
  de: Borstgräser
  en: Mat-grasses
intro:
  de: >-
    Die Gattung besteht aus einer einzigen, verwandtschaftlich isolierten Art. Sie gibt den Borstgrasrasen
    den Namen, sauren Magerweiden vom Tiefland bis über die Waldgrenze, in denen auch Arnika wächst.
  en: >-
    The genus consists of a single species with no close relatives. It gives its name to a type
    of poor, acid pasture found from the lowlands to above the tree line, where Arnica also grows.
features:
  - organ: flower
    de: Einseitige Ähre aus schmalen, einblütigen Ährchen
    en: One-sided spike of narrow, one-flowered spikelets
  - organ: leaf
    de: Steife Borstenblätter in sehr dichten Horsten
    en: Stiff bristle leaves in very dense tufts
