scientific_name: Polygala
family: Polygalaceae
common_names:
  de: Kreuzblümchen
  en: Milkworts
intro:
  de: >-
    Die kleinen Pflanzen magerer Rasen blühen oft innerhalb einer Art blau, rosa oder weiß. Verlässlicher
    als die Farbe sind daher die Grundrosette, die Länge der Tragblätter und die Aderung der Flügel.
  en: >-
    These small plants of poor turf often flower blue, pink or white within a single species.
    The basal rosette, the length of the bracts and the veins of the wings are therefore more
    reliable than colour.
features:
  - organ: flower
    de: Zwei kronblattartige Flügel neben einer kahnförmigen Krone
    en: Two petal-like wings beside a boat-shaped corolla
  - organ: flower
    de: Acht verwachsene Staubblätter
    en: Eight fused stamens
