scientific_name: Persicaria
family: Polygonaceae
common_names:
  de: Knöterich (Floh-Knöterich-Gruppe)
  en: Persicarias
intro:
  de: >-
    Knöteriche feuchter, nährstoffreicher Böden mit pfirsichähnlichen Blättern. In der Schweiz
    werden sie meist zu Polygonum gezählt. Wimpern der Nebenblattscheiden und Drüsen im Blütenstand
    trennen die Arten.
  en: >-
    Knotweeds of damp, fertile soil with peach-like leaves. In Switzerland they are usually included
    in Polygonum. Bristles on the stipular sheaths and glands in the inflorescence separate the
    species.
features:
  - organ: flower
    de: Blüten in Scheinähren an den Enden der Zweige
    en: Flowers in spikes at the ends of the branches
  - organ: leaf
    de: Blätter lanzettlich, Scheiden bräunlich, röhrig und gestutzt
    en: Leaves lanceolate, sheaths brownish, tubular and truncate
