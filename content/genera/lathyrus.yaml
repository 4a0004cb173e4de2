scientific_name: Lathyrus
family: Fabaceae
common_names:
  de: Platterbse
  en: Vetchlings and peas
intro:
  de: >-
    Platterbsen klettern mit Ranken oder stehen als Waldstauden aufrecht. Von den nah verwandten
    Wicken unterscheiden sie sich meist durch wenige, größere, oft längsnervige Fiedern und häufig
    durch geflügelte Stängel.
  en: >-
    These plants climb by tendrils or stand upright as woodland perennials. They usually differ
    from the closely related vetches in having a few larger, often parallel-veined leaflets and
    frequently winged stems.
features:
  - organ: leaf
    de: Wenige Fiederpaare, am Ende Ranke oder Spitzchen
    en: Few leaflet pairs, ending in a tendril or point
  - organ: flower
    de: Staubfadenröhre gerade abgeschnitten
    en: Stamen tube cut off squarely
