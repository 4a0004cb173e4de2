scientific_name: Humulus
family: Cannabaceae
common_names:
  de: Hopfen
  en: Hops
intro:
  de: >-
    Die wenigen Arten sind krautige Schlingpflanzen der nördlichen gemäßigten Zone. Die einzige
    heimische wird seit dem Mittelalter für die Brauerei angebaut, heute vor allem in der bayerischen
    Hallertau.
  en: >-
    The few species are herbaceous twiners of the northern temperate zone. The only native one
    has been grown for brewing since the Middle Ages, today above all in the Hallertau in Bavaria.
features:
  - organ: stem
    de: Stängel windend, mit Klimmhaaren
    en: Stem twining, with gripping hairs
  - organ: fruit
    de: Zapfenartige Fruchtstände
    en: Cone-like fruit clusters
