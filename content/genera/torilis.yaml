scientific_name: Torilis
family: Apiaceae
common_names:
  de: Klettenkerbel
  en: Hedge-parsleys
intro:
  de: >-
    Schlanke, meist einjährige Kräuter der Säume und Äcker, in der Schweiz Borstendolden genannt.
    Mit der Möhre teilen sie die Klettfrüchte, doch ihre Hüllblätter sind ungeteilt oder fehlen
    ganz.
  en: >-
    Slender, mostly annual herbs of hedge bottoms and fields, most diverse round the Mediterranean.
    They share clinging fruits with the carrot, but their bracts are undivided or missing altogether.
features:
  - organ: fruit
    de: Früchte rundum dicht mit rauen Stacheln bedeckt
    en: Fruits densely covered all over with rough spines
  - organ: stem
    de: Stängel mit angedrückten, abwärts gerichteten Borsten
    en: Stem with appressed, downward-pointing bristles
