scientific_name: Phalaris
family: Poaceae
common_names:
  de: Glanzgräser
  en: Canary-grasses
intro:
  de: >-
    Vorwiegend mediterrane Gräser mit glänzenden Spelzfrüchten. Einheimisch ist nur das schilfähnliche
    Rohr-Glanzgras der Ufer; das einjährige Kanariengras mit eiförmigem Blütenstand keimt gelegentlich
    aus verstreutem Vogelfutter.
  en: >-
    Mainly Mediterranean grasses with glossy fruits. Only the waterside Reed Canary-grass is native;
    the annual Canary-grass, with an egg-shaped head, sometimes springs up from spilt bird seed.
features:
  - organ: flower
    de: Ährchen flach, grannenlos, mit einer fruchtbaren Blüte
    en: Spikelets flat, awnless, with one fertile floret
  - organ: flower
    de: Hüllspelzen gleich lang, gekielt; Deckspelze glänzend
    en: Glumes equal, keeled; lemma glossy
