scientific_name: Betula
family: Betulaceae
common_names:
  de: Birke
  en: Birches
intro:
  de: >-
    Birken sind frostharte, kurzlebige Lichtgehölze und gehörten nach der Eiszeit zu den ersten
    Bäumen Mitteleuropas. Neben den weißrindigen Baumarten überdauern in Mooren zwei seltene Sträucher
    als Relikte.
  en: >-
    Birches are frost-hardy, short-lived and light-demanding, and were among the first trees in
    central Europe after the Ice Age. Besides the white-barked trees, two rare shrubs survive
    in bogs as relicts.
features:
  - organ: fruit
    de: Fruchtkätzchen zerfallen in Schuppen und Flügelnüsschen
    en: Fruiting catkins break up into scales and winged nutlets
  - organ: stem
    de: Rinde der Bäume weiß, quer abblätternd
    en: Bark of the trees white, peeling crosswise
