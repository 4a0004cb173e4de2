scientific_name: Briza
family: Poaceae
common_names:
  de: Zittergräser
  en: Quaking-grasses
intro:
  de: >-
    Zierliche Gräser, deren breite Ährchen an haarfeinen Stielen im Wind beben. Einheimisch ist
    nur eine ausdauernde Art magerer Wiesen; einjährige Verwandte vom Mittelmeer werden für Trockensträuße
    gezogen.
  en: >-
    Graceful grasses whose broad spikelets quiver in the wind on hair-fine stalks. Only one perennial
    of poor meadows is native; annual relatives from the Mediterranean are grown for dried bouquets.
features:
  - organ: flower
    de: Ährchen rundlich herzförmig, hängend
    en: Spikelets roundish heart-shaped, hanging
  - organ: flower
    de: Spelzen bauchig, stumpf, grannenlos
    en: Scales hooded, blunt, awnless
