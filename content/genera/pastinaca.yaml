scientific_name: Pastinaca
family: Apiaceae
common_names:
  de: Pastinak
  en: Parsnips
intro:
  de: >-
    Gelb blühende Doldenblütler Europas und Westasiens, nah verwandt mit dem Bärenklau, dessen
    flache Früchte und lichtsensibilisierenden Saft sie teilen. Die heimische Art umfasst Wild-
    und Kultursippen und wächst gern an Verkehrswegen.
  en: >-
    Yellow-flowered umbellifers of Europe and western Asia, closely related to the hogweeds, whose
    flat fruits and photosensitising sap they share. The native species includes wild and cultivated
    forms and favours roadsides.
features:
  - organ: flower
    de: Dolden gelb, meist ohne Hülle und Hüllchen
    en: Umbels yellow, usually without bracts or bracteoles
  - organ: leaf
    de: Blätter einfach gefiedert, mit breiten Fiedern
    en: Leaves once pinnate, with broad leaflets
