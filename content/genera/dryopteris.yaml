scientific_name: Dryopteris
family: Dryopteridaceae
common_names:
  de: Wurmfarn
  en: Male-ferns and buckler-ferns
intro:
  de: >-
    Kräftige, giftige Waldfarne mit dickem Rhizom, die häufig miteinander bastardieren. Für die
    Bestimmung zählen der Grad der Fiederung, die Blattzähne und vor allem die Farbe der Spreuschuppen
    am Stiel.
  en: >-
    Robust, poisonous woodland ferns with a thick rhizome, which often hybridise. Identification
    rests on the degree of division, the leaf teeth and above all the colour of the scales on
    the stalk.
features:
  - organ: fruit
    de: Schleier nierenförmig, in der Bucht angeheftet
    en: Indusium kidney-shaped, attached at the notch
  - organ: stem
    de: Wedelstiel beschuppt, mit fünf bis acht Leitbündeln
    en: Frond stalk scaly, with five to eight vascular bundles
