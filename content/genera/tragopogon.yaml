scientific_name: Tragopogon
family: Asteraceae
common_names:
  de: Bocksbärte
  en: Goat's-beards
intro:
  de: >-
    Meist zweijährige Kräuter eurasischer Steppen und Wiesen mit Pfahlwurzel und Milchsaft. Ohne
    Blüten hält man sie leicht für ein Gras oder einen Lauch. Ihre Fruchtkugeln sind die größten
    «Pusteblumen» unserer Flora.
  en: >-
    Mostly biennial herbs of Eurasian steppes and meadows with a taproot and milky sap. Out of
    flower they are easily taken for a grass or a leek. Their fruiting globes are the largest
    'clocks' in our flora.
features:
  - organ: leaf
    de: Blätter grasartig, ganzrandig, parallelnervig
    en: Leaves grass-like, entire, parallel-veined
  - organ: flower
    de: Lange Hüllblätter in nur einer Reihe
    en: Long bracts in a single row
  - organ: fruit
    de: Früchte geschnäbelt, Pappusfiedern miteinander verwoben
    en: Fruits beaked, pappus branches interwoven
