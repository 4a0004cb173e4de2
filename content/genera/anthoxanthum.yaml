scientific_name: Anthoxanthum
family: Poaceae
common_names:
  de: Ruchgräser
  en: Vernal-grasses
intro:
  de: >-
    Früh blühende, niedrige Gräser magerer Böden, die beim Trocknen nach Cumarin duften. Neben
    der verbreiteten Wiesenart gibt es eine sehr ähnliche in den Alpen und eine einjährige auf
    Sandäckern.
  en: >-
    Low, early-flowering grasses of poor soils that smell of coumarin as they dry. Besides the
    widespread meadow species there is a very similar one in the Alps and an annual of sandy fields.
features:
  - organ: flower
    de: Lockere Ährenrispe, Blüten mit nur zwei Staubblättern
    en: Loose spike-like panicle, florets with only two stamens
  - organ: leaf
    de: Bärtiger Spreitengrund und Heuduft
    en: Bearded blade base and scent of hay
