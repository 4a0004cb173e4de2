scientific_name: Reseda
family: Resedaceae
common_names:
  de: Resede, Wau
  en: Mignonettes
intro:
  de: >-
    Wärmeliebende Kräuter offener Böden mit Schwerpunkt im Mittelmeerraum. Der Färber-Wau lieferte
    einst den wichtigsten gelben Textilfarbstoff Europas, die Garten-Resede wurde wegen ihres
    Duftes gezogen. Wildbienen besuchen sie eifrig.
  en: >-
    Warmth-loving herbs of open ground, centred on the Mediterranean. Weld once provided Europe's
    most important yellow textile dye, and Garden Mignonette was grown for its scent. Wild bees
    visit them eagerly.
features:
  - organ: flower
    de: Blüten klein, mit zerschlitzten Kronblättern, in langen Trauben
    en: Flowers small, with slashed petals, in long racemes
  - organ: fruit
    de: Kapsel von Anfang an oben offen
    en: Capsule open at the top from the start
