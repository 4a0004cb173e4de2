scientific_name: Trichophorum
family: Cyperaceae
common_names:
  de: Haarsimsen, Haarbinsen
  en: Deergrasses
intro:
  de: >-
    Niedrige Moorpflanzen nördlicher und gebirgiger Gegenden mit nur einem Ährchen je Stängel.
    Der Name bedeutet Haarträger; deutlich sichtbar sind die Blütenborsten aber nur bei der Alpen-Haarsimse.
  en: >-
    Low mire plants of northern and mountainous regions with just one spikelet per stem. The name
    means hair bearer, but the perianth bristles are conspicuous only in Cotton Deergrass.
features:
  - organ: flower
    de: Ein kleines, wenigblütiges, endständiges Ährchen
    en: One small, few-flowered terminal spikelet
  - organ: leaf
    de: Oberste Scheide mit kurzer Spreite
    en: Top sheath with a short blade
