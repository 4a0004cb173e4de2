scientific_name: Thalictrum
family: Ranunculaceae
common_names:
  de: Wiesenraute
  en: Meadow-rues
intro:
  de: >-
    Stauden mit reich zerteiltem Laub und vielen kleinen Blüten, die teils vom Wind, teils von
    Insekten bestäubt werden. Sie wachsen in Auen, Feuchtwiesen, trockenen Säumen und auf Felsen.
  en: >-
    Perennials with much-divided foliage and many small flowers, pollinated partly by wind and
    partly by insects. They grow on floodplains, in wet meadows, along dry wood margins and on
    rocks.
features:
  - organ: flower
    de: Hülle hinfällig, Staubblätter in auffälligen Büscheln
    en: Perianth soon falling, stamens in showy tufts
  - organ: leaf
    de: Blätter wechselständig, mehrfach gefiedert
    en: Leaves alternate, repeatedly pinnate
  - organ: fruit
    de: Gerippte oder geflügelte Nüsschen
    en: Ribbed or winged achenes
